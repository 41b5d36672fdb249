/** Renders the app icon and the splash image from frontend/assets/logo.svg. */
import { readFile } from 'node:fs/promises';

import { lightPalette } from '@/theme/palette';

import { launchChromium } from './chromium';

const ASSET_DIRECTORY = 'frontend/assets';

async function generateIcons(): Promise<void> {
  const logo = await readFile(`${ASSET_DIRECTORY}/logo.svg`, 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  // The App Store rejects an icon with transparency. The splash screen supplies its own background.
  for (const [name, background] of Object.entries({ icon: lightPalette.header, splash: 'none' })) {
    await page.setContent(`<body style="margin: 0; background: ${background}">${logo}</body>`);
    await page.screenshot({
      path: `${ASSET_DIRECTORY}/${name}.png`,
      omitBackground: name === 'splash',
    });
  }
  await browser.close();
}

void generateIcons();
