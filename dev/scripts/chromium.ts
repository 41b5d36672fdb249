import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import type { PrintDocument } from '@/export/timesheetHtml';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: Record<string, string | undefined> = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH))
      throw new Error(`CHROMIUM_PATH does not exist: ${CHROMIUM_PATH}`);
    return CHROMIUM_PATH;
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `Chromium was not found. Put one of ${EXECUTABLE_NAMES.join(', ')} on PATH, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

/** Playwright has no unit for points. */
function formatPoints(points: number): string {
  return `${points / 72}in`;
}

/** Prints in a page that runs no script and loads nothing from the network. */
export async function printPdf(browser: Browser, document: PrintDocument): Promise<Buffer> {
  const { top, right, bottom, left } = document.margins;
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**/*', (route) => route.abort());
    await page.setContent(document.html);
    return await page.pdf({
      width: formatPoints(document.width),
      height: formatPoints(document.height),
      margin: {
        top: formatPoints(top),
        right: formatPoints(right),
        bottom: formatPoints(bottom),
        left: formatPoints(left),
      },
    });
  } finally {
    await page.close();
  }
}
