/** `xlsx` writes no fonts, fills, borders or alignment, so this module supplies xl/styles.xml. */
import { lightPalette as colors } from '@/theme/palette';

function renderColor(tag: string, color: string): string {
  return `<${tag} rgb="FF${color.slice(1)}"/>`;
}

function renderFont(size: number, color: string, isBold = false): string {
  return `<font>${isBold ? '<b/>' : ''}<sz val="${size}"/>${renderColor('color', color)}<name val="Arial"/></font>`;
}

function renderFill(color: string): string {
  return `<fill><patternFill patternType="solid">${renderColor('fgColor', color)}</patternFill></fill>`;
}

function renderBorder(side: 'top' | 'bottom', weight: 'thin' | 'medium', color: string): string {
  return `<border><${side} style="${weight}">${renderColor('color', color)}</${side}></border>`;
}

/** The first font, fill and border are the defaults. Excel reserves the second fill. */
const FONTS = {
  regular: renderFont(10, colors.onSurface),
  bold: renderFont(10, colors.onSurface, true),
  title: renderFont(16, colors.onSurface, true),
  columnLabel: renderFont(10, colors.onPrimaryContainer, true),
  note: renderFont(9, colors.onSurfaceVariant),
};
const FILLS = {
  none: '<fill><patternFill patternType="none"/></fill>',
  reserved: '<fill><patternFill patternType="gray125"/></fill>',
  columnLabel: renderFill(colors.primaryContainer),
  dayOff: renderFill(colors.surfaceVariant),
};
const BORDERS = {
  none: '<border/>',
  title: renderBorder('bottom', 'medium', colors.primary),
  row: renderBorder('bottom', 'thin', colors.outlineVariant),
  totals: renderBorder('top', 'medium', colors.onSurface),
  blankField: renderBorder('bottom', 'thin', colors.outline),
  signature: renderBorder('top', 'thin', colors.onSurface),
};

/** Brackets keep hours from wrapping at 24. `[$-809]` selects English month names. */
const NUMBER_FORMATS = {
  dateDe: 'dd\\.mm\\.yyyy',
  dateEn: '[$-809]d\\ mmm\\ yyyy',
  time: '[hh]:mm',
  duration: '[h]:mm',
  hours: '0.00',
};
const FIRST_CUSTOM_FORMAT_ID = 164;

export interface CellStyle {
  font?: keyof typeof FONTS;
  fill?: keyof typeof FILLS;
  border?: keyof typeof BORDERS;
  numberFormat?: keyof typeof NUMBER_FORMATS;
  isRightAligned?: boolean;
  /** Text starts at the top by default, in line with the first line of a description. */
  isVerticallyCentered?: boolean;
}

function getKeyIndex(record: object, key: string | undefined): number {
  return key === undefined ? 0 : Object.keys(record).indexOf(key);
}

/** Returns the style's `xf` element. Equal styles give equal text. */
export function renderCellFormat(style: CellStyle): string {
  const { numberFormat, isRightAligned, isVerticallyCentered } = style;
  const numberFormatId = numberFormat
    ? FIRST_CUSTOM_FORMAT_ID + getKeyIndex(NUMBER_FORMATS, numberFormat)
    : 0;
  return (
    `<xf numFmtId="${numberFormatId}" fontId="${getKeyIndex(FONTS, style.font)}"` +
    ` fillId="${getKeyIndex(FILLS, style.fill)}" borderId="${getKeyIndex(BORDERS, style.border)}"` +
    ' xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
    `<alignment ${isRightAligned ? 'horizontal="right"' : 'horizontal="left" indent="1"'}` +
    ` vertical="${isVerticallyCentered ? 'center' : 'top'}" wrapText="1"/></xf>`
  );
}

export const DEFAULT_CELL_FORMAT = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';

function renderList(tag: string, elements: string[]): string {
  return `<${tag} count="${elements.length}">${elements.join('')}</${tag}>`;
}

/** A cell's style index is the index of its element in `cellFormats`. */
export function renderStylesXml(cellFormats: string[]): string {
  const numberFormats = Object.values(NUMBER_FORMATS).map(
    (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${code}"/>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>',
    '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
    renderList('numFmts', numberFormats),
    renderList('fonts', Object.values(FONTS)),
    renderList('fills', Object.values(FILLS)),
    renderList('borders', Object.values(BORDERS)),
    renderList('cellStyleXfs', [DEFAULT_CELL_FORMAT]),
    renderList('cellXfs', cellFormats),
    renderList('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');
}
