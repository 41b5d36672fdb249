import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Browser } from 'playwright-core';
import { z } from 'zod';

import { launchChromium, printPdf } from './chromium';

const pointsSchema = z.number().min(0).max(2000);
const printDocumentSchema = z.object({
  html: z.string(),
  width: pointsSchema,
  height: pointsSchema,
  margins: z.object({
    top: pointsSchema,
    right: pointsSchema,
    bottom: pointsSchema,
    left: pointsSchema,
  }),
});

function sendText(response: ServerResponse, status: number, text: string): void {
  response.writeHead(status, { 'Content-Type': 'text/plain; charset=utf-8' }).end(text);
}

/** Answers `POST /render-pdf`. Chromium starts with the first request and ends with the server. */
export function createPdfRendererServer(): Server {
  let browserPromise: Promise<Browser> | undefined;

  /** After a failed launch or a crash, the next request launches Chromium again. */
  function getBrowser(): Promise<Browser> {
    browserPromise ??= launchChromium().then(
      (browser) => browser.on('disconnected', () => (browserPromise = undefined)),
      (error: unknown) => {
        browserPromise = undefined;
        throw error;
      },
    );
    return browserPromise;
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== 'POST' || request.url !== '/render-pdf') {
      return sendText(response, 404, 'The only route is POST /render-pdf');
    }
    const body = printDocumentSchema.safeParse(await json(request).catch(() => undefined));
    if (!body.success) return sendText(response, 400, z.prettifyError(body.error));
    const pdf = await printPdf(await getBrowser(), body.data);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      console.error(error);
      sendText(response, 500, String(error));
    });
  });
  return server.on('close', () => void browserPromise?.then((browser) => browser.close()));
}
