/** Writes what `xlsx` supports: values, formulas, merges, widths, heights and margins. */
import { utils, write, type CellObject, type Range, type WorkSheet } from 'xlsx/dist/xlsx.mini.min';

import type { Grid, GridCell } from './grid';

const POINTS_PER_INCH = 72;
const POINTS_PER_PIXEL = 0.75;
/** Column widths count digits of the default font. */
const PIXELS_PER_DIGIT = 7;
/** The footer prints within the bottom margin. */
const FOOTER_HEIGHT_POINTS = 20;

/**
 * Excel reads `_x000D_` as a character code unless its underscore is escaped.
 * XML allows neither unpaired surrogates nor U+FFFE and U+FFFF.
 */
function escapeCellText(text: string): string {
  return text
    .replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_')
    .replace(/[\ud800-\udfff\ufffe\uffff]/gu, '\ufffd');
}

/** `xlsx` drops cells without a value, so a blank cell is written as '' to receive its style. */
function createCellObject({ value = '', formula }: GridCell): CellObject {
  return typeof value === 'number'
    ? { t: 'n', v: value, f: formula }
    : { t: 's', v: escapeCellText(value) };
}

/** Maps each address to its cell. The cells that a merge covers are blank and share its style. */
export function placeCells({ rows }: Grid): { cells: Map<string, GridCell>; merges: Range[] } {
  const cells = new Map<string, GridCell>();
  const merges: Range[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    let columnIndex = 0;
    for (const cell of row.cells) {
      const { span = 1, style } = cell;
      for (let offset = 0; offset < span; offset++) {
        const address = utils.encode_cell({ r: rowIndex, c: columnIndex + offset });
        cells.set(address, offset === 0 ? cell : { style });
      }
      if (span > 1) {
        merges.push({
          s: { r: rowIndex, c: columnIndex },
          e: { r: rowIndex, c: columnIndex + span - 1 },
        });
      }
      columnIndex += span;
    }
  }
  return { cells, merges };
}

export function writeValues(
  grid: Grid,
  { cells, merges }: ReturnType<typeof placeCells>,
): Uint8Array {
  const { top, right, bottom, left } = grid.pageFormat.margins;
  const worksheet: WorkSheet = {
    '!ref': utils.encode_range(
      { r: 0, c: 0 },
      { r: grid.rows.length - 1, c: grid.columnWidths.length - 1 },
    ),
    '!merges': merges,
    '!cols': grid.columnWidths.map((width) => ({
      width: Number((width / PIXELS_PER_DIGIT).toFixed(2)),
    })),
    '!rows': grid.rows.map(({ height }) => ({ hpt: height * POINTS_PER_PIXEL })),
    '!margins': {
      top: top / POINTS_PER_INCH,
      right: right / POINTS_PER_INCH,
      bottom: (bottom + FOOTER_HEIGHT_POINTS) / POINTS_PER_INCH,
      left: left / POINTS_PER_INCH,
      footer: bottom / POINTS_PER_INCH,
    },
  };
  for (const [address, cell] of cells) worksheet[address] = createCellObject(cell);

  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, worksheet, grid.name);
  const labelRow = `$${grid.labelRowIndex + 1}`;
  workbook.Workbook = {
    Names: [
      { Name: '_xlnm.Print_Titles', Sheet: 0, Ref: `'${grid.name}'!${labelRow}:${labelRow}` },
    ],
  };
  // Without Node's Buffer, the type `buffer` gives a Uint8Array.
  return write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true });
}
