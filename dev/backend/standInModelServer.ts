import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as waitFor } from 'node:timers/promises';
import express from 'express';
import type { Language, TemplateLayout } from '@contracts/templateExtraction';

/** Long enough to see the app's progress state and to press Cancel. */
const RESPONSE_DELAY_MS = 1500;

export const STAND_IN_LAYOUTS: Record<Language, TemplateLayout> = {
  de: {
    columns: [
      { key: 'date', label: 'Tag' },
      { key: 'start', label: 'Kommen' },
      { key: 'end', label: 'Gehen' },
      { key: 'break', label: 'Pause' },
      { key: 'total', label: 'Gesamt' },
      { key: 'description', label: 'Bemerkung' },
    ],
    headerFields: ['Auftragnehmer', 'Auftraggeber', 'Zeitraum', 'Projekt', 'Bestellnummer'],
    orientation: 'portrait',
  },
  en: {
    columns: [
      { key: 'date', label: 'Day' },
      { key: 'start', label: 'Time in' },
      { key: 'end', label: 'Time out' },
      { key: 'break', label: 'Break' },
      { key: 'total', label: 'Hours' },
      { key: 'description', label: 'Remarks' },
    ],
    headerFields: ['Contractor', 'Client', 'Period', 'Project', 'Order number'],
    orientation: 'portrait',
  },
};

/**
 * Starts an OpenAI-compatible endpoint on an ephemeral loopback port and resolves to its base URL.
 * It ignores the photo and answers with a fixed layout in the language that the prompt names.
 */
export async function startStandInModelServer(): Promise<string> {
  const app = express();
  app.post(
    '/v1/chat/completions',
    express.text({ type: 'application/json', limit: '5mb' }),
    async (request, response) => {
      const language = String(request.body).includes('language is German') ? 'de' : 'en';
      const content = JSON.stringify({ isTimesheet: true, ...STAND_IN_LAYOUTS[language] });
      await waitFor(RESPONSE_DELAY_MS);
      response.json({
        choices: [{ finish_reason: 'stop', message: { role: 'assistant', content } }],
      });
    },
  );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
}
