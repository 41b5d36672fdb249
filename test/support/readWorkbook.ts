import { CFB, read, utils, type WorkSheet } from 'xlsx';

export function readWorksheet(bytes: Uint8Array): WorkSheet {
  const workbook = read(bytes, { type: 'array', cellNF: true, cellStyles: true });
  return workbook.Sheets[workbook.SheetNames[0]!]!;
}

/** Returns each row's cells as a spreadsheet with English number formats shows them. */
export function readWorkbookRows(bytes: Uint8Array): string[][] {
  return utils.sheet_to_json<string[]>(readWorksheet(bytes), { header: 1, raw: false, defval: '' });
}

/** Returns the first row that has a cell with exactly the text `label`. */
export function findWorkbookRow(bytes: Uint8Array, label: string): string[] | undefined {
  return readWorkbookRows(bytes).find((row) => row.includes(label));
}

export function readWorksheetXml(bytes: Uint8Array): string {
  const archive = CFB.read(bytes, { type: 'array' });
  return Buffer.from(CFB.find(archive, '/xl/worksheets/sheet1.xml').content).toString();
}
