/** Adds what `xlsx` leaves out of an archive that it wrote: cell styles and the page setup. */
import { CFB } from 'xlsx/dist/xlsx.mini.min';

import { DEFAULT_CELL_FORMAT, renderCellFormat, renderStylesXml } from './cellStyles';
import type { Grid, GridCell } from './grid';

const WORKSHEET_PATH = '/xl/worksheets/sheet1.xml';
const STYLES_PATH = '/xl/styles.xml';
const A4_PAPER_SIZE = 9;
const LAST_COLUMN_INDEX = 16_383;

function applyCellStyles(worksheetXml: string, cells: Map<string, GridCell>) {
  const styleIndexes = new Map([[DEFAULT_CELL_FORMAT, 0]]);
  const xml = worksheetXml.replace(
    /<c r="(\w+)"(.*?<\/c>)/g,
    (_, address: string, rest: string) => {
      const { value = '', style = {} } = cells.get(address) ?? {};
      const cellFormat = renderCellFormat(style);
      if (!styleIndexes.has(cellFormat)) styleIndexes.set(cellFormat, styleIndexes.size);
      return `<c r="${address}" s="${styleIndexes.get(cellFormat)}"${value === '' ? '/>' : rest}`;
    },
  );
  return { xml, cellFormats: [...styleIndexes.keys()] };
}

function renderPageSetup({ pageFormat, pageStartIndexes, footer }: Grid): string {
  const orientation = pageFormat.width > pageFormat.height ? 'landscape' : 'portrait';
  const breakCount = pageStartIndexes.length;
  const breaks = pageStartIndexes
    .map((index) => `<brk id="${index}" max="${LAST_COLUMN_INDEX}" man="1"/>`)
    .join('');
  // A `fitToHeight` of 0 allows any number of pages.
  return [
    `<pageSetup paperSize="${A4_PAPER_SIZE}" orientation="${orientation}" fitToWidth="1" fitToHeight="${breakCount === 0 ? 1 : 0}"/>`,
    `<headerFooter><oddFooter>${footer.replaceAll('&', '&amp;')}</oddFooter></headerFooter>`,
    breaks &&
      `<rowBreaks count="${breakCount}" manualBreakCount="${breakCount}">${breaks}</rowBreaks>`,
  ].join('');
}

/** Excel rejects a worksheet whose elements are out of order, so each goes beside its neighbour. */
function applyPageSetup(worksheetXml: string, grid: Grid): string {
  return worksheetXml
    .replace('<dimension ', '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><dimension ')
    .replace('<sheetView ', '<sheetView showGridLines="0" ')
    .replace(/<pageMargins [^>]*>/, (margins) => margins + renderPageSetup(grid));
}

export function applyFormatting(
  bytes: Uint8Array,
  grid: Grid,
  cells: Map<string, GridCell>,
): Uint8Array {
  const archive = CFB.read(bytes, { type: 'array' });
  const worksheetXml = new TextDecoder().decode(
    new Uint8Array(CFB.find(archive, WORKSHEET_PATH).content),
  );
  const { xml, cellFormats } = applyCellStyles(worksheetXml, cells);

  const encoder = new TextEncoder();
  CFB.utils.cfb_add(archive, WORKSHEET_PATH, encoder.encode(applyPageSetup(xml, grid)));
  CFB.utils.cfb_add(archive, STYLES_PATH, encoder.encode(renderStylesXml(cellFormats)));
  return new Uint8Array(CFB.write(archive, { fileType: 'zip', type: 'array' }));
}
