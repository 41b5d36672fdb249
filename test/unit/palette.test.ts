import { CUSTOMER_COLORS, darkPalette, lightPalette, type Palette } from '@/theme/palette';

type Token = keyof Palette;

/** Each background with the text colours that the screens put on it. */
const TEXT_COLORS_BY_BACKGROUND: [Token, Token[]][] = [
  ['header', ['onHeader']],
  ['background', ['onSurface', 'onSurfaceVariant', 'primary', 'error']],
  ['surface', ['onSurface', 'onSurfaceVariant', 'primary', 'error']],
  ['surfaceVariant', ['onSurface', 'onSurfaceVariant']],
  ['primary', ['onPrimary']],
  ['primaryContainer', ['onPrimaryContainer']],
  ['error', ['onError']],
  ['errorContainer', ['onErrorContainer']],
  ['warningContainer', ['warning']],
  ['signedContainer', ['signed']],
  ['successContainer', ['success']],
  ['inverseSurface', ['inverseOnSurface']],
];
const TEXT_PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, texts]) =>
  texts.map((text) => ({ text, background })),
);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('gives $text on $background a contrast of 4.5:1', ({ text, background }) => {
    expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CUSTOMER_COLORS)('gives the check mark on %s a contrast of 3:1', (color) => {
    expect(getContrast(palette.onHeader, color)).toBeGreaterThanOrEqual(3);
  });
});
