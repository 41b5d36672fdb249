/** Captures every screen and state. Arguments narrow the run to the names that start with them. */
import type { Browser } from 'playwright-core';

import { languageSchema } from '@contracts/templateExtraction';

import { getLocalizer } from '@/locales/localizer';

import { STAND_IN_LAYOUTS } from '../../backend/standInModelServer';
import { launchChromium } from '../chromium';
import { createPreviewDriver } from '../previewDriver';
import { serveProductionPreview } from '../productionPreview';
import { CUSTOMER_SCREENSHOTS } from './customerScreenshots';
import { DATA_SCREENSHOTS } from './dataScreenshots';
import type { Screenshot } from './screenshot';
import { TIMESHEET_SCREENSHOTS } from './timesheetScreenshots';
import { TRACKING_SCREENSHOTS } from './trackingScreenshots';

const OUTPUT_DIRECTORY = 'output/screenshots';
const NOW = '2026-03-12T14:45';
const ANIMATION_MS = 700;
const RELAYOUT_MS = 350;

/** A current iPhone, and the smallest one. */
const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
] as const;

const SCREENSHOTS = {
  ...TRACKING_SCREENSHOTS,
  ...TIMESHEET_SCREENSHOTS,
  ...CUSTOMER_SCREENSHOTS,
  ...DATA_SCREENSHOTS,
};

const VARIANTS = languageSchema.options.flatMap((language) =>
  PHONES.map((phone) => ({ language, ...phone })),
);

async function captureState(
  browser: Browser,
  previewUrl: string,
  name: string,
  screenshot: Screenshot,
) {
  async function captureVariant({ language, width, height, insets }: (typeof VARIANTS)[number]) {
    const page = await browser.newPage({
      locale: language,
      timezoneId: 'Europe/Berlin',
      deviceScaleFactor: 2,
      viewport: { width, height: screenshot.height ?? height },
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.route('**/extract-template', (route) =>
      route.fulfill({ json: STAND_IN_LAYOUTS[language] }),
    );
    await page.goto(`${previewUrl}/?now=${NOW}&${screenshot.query ?? ''}`);
    await page.getByRole('heading').first().waitFor();
    await screenshot.steps?.({ ...createPreviewDriver(page), ...getLocalizer(language) });
    await page.waitForTimeout(ANIMATION_MS);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RELAYOUT_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${language}-${colorScheme}-${width}/${name}.png`,
      });
    }
    await page.close();
  }
  await Promise.all(VARIANTS.map(captureVariant));
}

async function captureScreenshots(prefixes: string[]): Promise<void> {
  const preview = await serveProductionPreview();
  const browser = await launchChromium();
  for (const [name, screenshot] of Object.entries(SCREENSHOTS)) {
    if (prefixes.length > 0 && !prefixes.some((prefix) => name.startsWith(prefix))) continue;
    try {
      await captureState(browser, preview.url, name, screenshot);
      console.log(name);
    } catch (error) {
      console.error(`${name} failed:`, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
  preview.close();
}

void captureScreenshots(process.argv.slice(2));
