import { readFile } from 'node:fs/promises';

import type { Browser } from 'playwright-core';

import { launchChromium } from '@dev/scripts/chromium';
import { createPreviewDriver, type PreviewDriver } from '@dev/scripts/previewDriver';
import { ensureDevServer, PREVIEW_URL } from '@test/support/devServer';
import { readPdfPages } from '@test/support/readPdf';
import { findWorkbookRow } from '@test/support/readWorkbook';

/** Metro bundles the app on the first request, and the spreadsheet library on the first export. */
const BUNDLE_TIMEOUT_MS = 300_000;
jest.setTimeout(2 * BUNDLE_TIMEOUT_MS);

let browser: Browser;
let stopServer: () => void;

beforeAll(async () => {
  stopServer = await ensureDevServer();
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  stopServer?.();
});

async function openPreview(query: string): Promise<PreviewDriver> {
  const page = await browser.newPage({
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
  });
  await page.goto(`${PREVIEW_URL}/?${query}`, { timeout: BUNDLE_TIMEOUT_MS });
  return createPreviewDriver(page);
}

async function downloadFile(app: PreviewDriver, buttonName: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout: BUNDLE_TIMEOUT_MS }),
    app.tap(buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

describe('the preview', () => {
  it('goes from a fresh install to a PDF and an Excel file with the tracked hours', async () => {
    const app = await openPreview('now=2026-03-12T09:00');
    await app.tap('Kunde anlegen');
    await app.fillField('Name', 'Hafenkontor GmbH');
    await app.tap('Speichern');
    await app.tap('Start');
    await app.waitForText('Läuft seit 09:00');

    await app.page.goto(`${PREVIEW_URL}/?now=2026-03-12T13:15`);
    await app.tap('Stopp');
    await app.fillField('Tätigkeit', 'Kickoff & Planung');
    await app.tap('Speichern');
    await app.openTab('Nachweise');
    await app.tap('Hafenkontor GmbH, 3,75 Std.');
    await app.tap('PDF exportieren');
    await app.fillField('Dein Name', 'Erika Beispiel');
    const pdf = await downloadFile(app, 'Weiter');
    await app.page.getByLabel('Status: Exportiert').waitFor();
    const workbook = await downloadFile(app, 'Excel exportieren');

    expect(pdf.fileName).toBe('Leistungsnachweis_2026-03_Hafenkontor-GmbH_Erika-Beispiel.pdf');
    expect(readPdfPages(pdf.bytes)).toEqual([
      expect.stringMatching(
        /09:00 +13:15 +0:30 +3,75 +3,75 +Kickoff & Planung.*Summe +0:30 +3,75 +0,00 +3,75/s,
      ),
    ]);
    expect(findWorkbookRow(workbook.bytes, 'Summe')?.slice(4, 8)).toEqual([
      '0:30',
      '3.75',
      '0.00',
      '3.75',
    ]);
  });

  it('sends a photo through the real backend to the template review', async () => {
    const app = await openPreview('scenario=sample');
    await app.openTab('Kunden');
    await app.tap('Nordlicht Energie GmbH');
    await app.tap('Vorlage fotografieren');

    await app.chooseFile('Aus Fotos wählen', 'frontend/assets/icon.png');
    await app.tap('Einwilligen');

    expect(await app.page.getByRole('textbox', { name: 'Beginn' }).inputValue()).toBe('Kommen');
  });
});
