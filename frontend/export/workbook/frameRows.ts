/** The rows above and below the table. */
import type { Localizer } from '@/locales/localizer';

import type { SheetContent, SheetHeaderField } from '../sheetContent';

import type { CellStyle } from './cellStyles';
import { createRow, createSpacerRow, sumWidths, type GridCell, type GridRow } from './grid';
import { getSumFormula, type RowRange } from './tableRows';

/** The least width of a header value and of a signature line. */
export const MIN_FIELD_WIDTH = 280;
const TITLE_HEIGHT = 36;
const GAP_HEIGHT = 10;
const SIGNATURE_HEIGHT = 50;

function createTextRow(value: string, style: CellStyle, widths: number[]): GridRow {
  return createRow([{ value, span: widths.length, style }], widths);
}

function createFieldRow(label: string, valueCell: GridCell, widths: number[]): GridRow {
  const labelCell: GridCell = { value: label, style: { font: 'bold' } };
  return createRow([labelCell, { ...valueCell, span: widths.length - 1 }], widths);
}

export function createHeaderRows(
  title: string,
  fields: SheetHeaderField[],
  widths: number[],
): GridRow[] {
  const titleStyle: CellStyle = { font: 'title', border: 'title', isVerticallyCentered: true };
  const fieldRows = fields.flatMap(({ label, value, detail }) => [
    createFieldRow(label, { value, style: { border: value ? 'none' : 'blankField' } }, widths),
    ...(detail ? [createFieldRow('', { value: detail, style: {} }, widths)] : []),
  ]);
  return [
    { ...createTextRow(title, titleStyle, widths), height: TITLE_HEIGHT },
    createSpacerRow(GAP_HEIGHT),
    ...fieldRows,
    createSpacerRow(GAP_HEIGHT),
  ];
}

/** Returns how many of the first columns a signature line covers. */
function getSignatureSpan(widths: number[]): number {
  return (
    widths.findIndex((_, index) => sumWidths(widths.slice(0, index + 1)) >= MIN_FIELD_WIDTH) + 1
  );
}

/** The two lines are side by side if a column is left to separate them, and stacked otherwise. */
function createSignatureRows(widths: number[], { t }: Localizer): GridRow[] {
  const style: CellStyle = { font: 'note', border: 'signature' };
  const leftSpan = getSignatureSpan(widths);
  const rightSpan = getSignatureSpan([...widths].reverse());
  const gapSpan = widths.length - leftSpan - rightSpan;
  const freelancer: GridCell = { value: t('sheet.freelancerSignature'), span: leftSpan, style };
  const customer: GridCell = { value: t('sheet.customerSignature'), span: leftSpan, style };
  const lines: GridCell[][] =
    gapSpan > 0
      ? [[freelancer, { span: gapSpan, style: {} }, { ...customer, span: rightSpan }]]
      : [[freelancer], [customer]];
  return lines.flatMap((cells) => [createSpacerRow(SIGNATURE_HEIGHT), createRow(cells, widths)]);
}

export function createClosingRows(
  { columns, summary, notes }: SheetContent,
  widths: number[],
  dayRange: RowRange,
  localizer: Localizer,
): GridRow[] {
  const summaryRows = summary.map(({ key, label, hundredths }) => {
    const columnIndex = columns.findIndex((column) => column.key === key);
    const valueCell: GridCell = {
      value: hundredths / 100,
      formula: columnIndex === -1 ? undefined : getSumFormula(columnIndex, dayRange),
      style: { font: 'bold', numberFormat: 'hours' },
    };
    return createFieldRow(label, valueCell, widths);
  });
  return [
    createSpacerRow(GAP_HEIGHT),
    ...summaryRows,
    ...notes.map((note) => createTextRow(note, { font: 'note' }, widths)),
    createTextRow(localizer.t('sheet.confirmation'), {}, widths),
    ...createSignatureRows(widths, localizer),
  ];
}
