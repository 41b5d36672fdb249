/** The print styles. Each length that pagination counts on is a constant here, in CSS pixels. */
import { lightPalette as colors } from '@/theme/palette';

export const TEXT_STYLES = {
  label: { fontSize: 9.5, lineHeight: 14 },
  value: { fontSize: 12.5, lineHeight: 17 },
  body: { fontSize: 12, lineHeight: 17 },
  cell: { fontSize: 11, lineHeight: 14 },
  note: { fontSize: 9.5, lineHeight: 13 },
};
export type TextStyleName = keyof typeof TEXT_STYLES;

export const SIZES = {
  titleHeight: 40,
  blockGap: 10,
  columnGap: 20,
  cellPaddingX: 6,
  /** The height of the column header and of the totals row besides their text. */
  outerRowPadding: 12,
  signatureHeight: 52,
  signatureWidth: 130,
  signatureGap: 44,
  pageNumberWidth: 100,
};

export interface RowDensity {
  descriptionFontSize: number;
  rowPadding: number;
}

/** Base64 TTF data of Nunito 400, 700 and 800. */
export interface SheetFonts {
  regular: string;
  bold: string;
  extraBold: string;
}

function renderFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Nunito; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

const textRules = Object.entries(TEXT_STYLES)
  .map(
    ([name, style]) =>
      `.${name} { font-size: ${style.fontSize}px; line-height: ${style.lineHeight}px; }`,
  )
  .join('\n');

export function renderStylesheet(
  fonts: SheetFonts,
  pageHeight: number,
  { descriptionFontSize, rowPadding }: RowDensity,
): string {
  const rule = `1px solid ${colors.onSurface}`;
  return `
${renderFontFace(400, fonts.regular)}
${renderFontFace(700, fonts.bold)}
${renderFontFace(800, fonts.extraBold)}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font-family: Nunito, sans-serif; font-variant-ligatures: none; color: ${colors.onSurface}; overflow-wrap: break-word; }
${textRules}
.label, .value, th, .total, .totals td { font-weight: 700; }
.label, .note, .day-off.blank, .continuation .date, .continuation .weekday { color: ${colors.onSurfaceVariant}; }

.page + .page { page-break-before: always; }
.content { min-height: ${pageHeight}px; }
.block { padding-top: ${SIZES.blockGap}px; }
.columns { display: flex; column-gap: ${SIZES.columnGap}px; }
.columns > * { flex: 1; min-width: 0; }
footer { display: flex; justify-content: space-between; align-items: flex-end; }
footer > * { min-width: 0; }
.page-number { flex: 0 0 ${SIZES.pageNumberWidth}px; text-align: right; }

.title { display: flex; justify-content: space-between; align-items: baseline; height: ${SIZES.titleHeight}px; border-bottom: 2px solid ${colors.primary}; }
h1 { font-size: 25px; line-height: 30px; font-weight: 800; }
h2 { font-size: 17px; line-height: 22px; font-weight: 700; }
header { padding-bottom: ${SIZES.blockGap}px; }
.standard .label { text-transform: uppercase; letter-spacing: 0.07em; }
.value:empty { height: ${TEXT_STYLES.value.lineHeight}px; border-bottom: 1px solid ${colors.outline}; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr, .closing { page-break-inside: avoid; }
th, td { text-align: left; vertical-align: top; }
th { padding: ${SIZES.outerRowPadding / 2}px ${SIZES.cellPaddingX}px; vertical-align: bottom; background: ${colors.primaryContainer}; color: ${colors.onPrimaryContainer}; }
td { padding: ${rowPadding / 2}px ${SIZES.cellPaddingX}px ${rowPadding / 2 - 1}px; border-bottom: 1px solid ${colors.outlineVariant}; }
td:empty::before { content: '\\00a0'; }
.day .description { font-size: ${descriptionFontSize}px; white-space: pre-line; }
.right { text-align: right; }
.day-off td { background: ${colors.surfaceVariant}; }
.totals td { padding-top: ${SIZES.outerRowPadding / 2}px; padding-bottom: ${SIZES.outerRowPadding / 2 - 2}px; border-top: 2px solid ${colors.onSurface}; border-bottom: 0; }

.signatures { column-gap: ${SIZES.signatureGap}px; }
.signature { display: flex; flex-direction: column; }
.signature-field { display: flex; flex: 1 0 auto; justify-content: space-between; align-items: flex-end; min-height: ${SIZES.signatureHeight}px; }
.signature-field > div { min-width: 0; }
.signature > .note { border-top: ${rule}; padding-top: 3px; }
svg { flex: none; width: ${SIZES.signatureWidth}px; height: ${SIZES.signatureHeight}px; fill: none; stroke: ${colors.onPrimaryContainer}; stroke-width: 6; stroke-linecap: round; stroke-linejoin: round; }
`;
}
