/** Step 1 of the import: reads the file. The result does not depend on the app's data. */
import { groupBy } from '@/domain/collections';
import { normalizeName } from '@/domain/customers';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ENTRY_COUNT } from '../importFile';
import { findHeaderProblem, isHeaderWithoutTimes, parseHeader, type Header } from './columns';
import type { DateOrder } from './dateCells';
import { detectDateOrder, type DateOrderQuestion } from './dateOrder';
import type { CsvProblem, UnreadableRow } from './problems';
import { MAX_QUOTE_ERROR_COUNT, parseRecords } from './records';
import { collectRows, type CsvRow } from './rows';

export interface CsvFile {
  rows: CsvRow[];
  /** Rows that cannot be split into cells. The plan adds those with unreadable values. */
  unreadableRows: UnreadableRow[];
  /** Present if the rows settle the order. */
  dateOrder?: DateOrder;
  /** Present if they do not. */
  dateOrderQuestion?: DateOrderQuestion;
  /** The users to choose from. Empty unless the file has several. */
  users: string[];
}

type CsvReadResult = { file: CsvFile } | { problem: CsvProblem };

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_RECORD_COUNT = 100;
const HEADER_SEARCH_LENGTH = 64 * 1024;

interface Layout {
  delimiter: string;
  header: Header;
  headerLineNumber: number;
}

/** The delimiter is the one that yields a header, so title rows and `sep=` lines do not matter. */
function findLayout(text: string): Layout | { problem: CsvProblem } {
  const beginning = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRecords(beginning, delimiter, HEADER_SEARCH_RECORD_COUNT).map((record) => ({
      delimiter,
      ...record,
    })),
  );
  for (const { delimiter, cells, lineNumber } of candidates) {
    const header = parseHeader(cells);
    if (header) return { delimiter, header, headerLineNumber: lineNumber };
  }
  const lacksTimes = candidates.some(({ cells }) => isHeaderWithoutTimes(cells));
  return { problem: { code: lacksTimes ? 'noTimeColumns' : 'noHeader' } };
}

function findTextProblem(text: string): CsvProblem | undefined {
  // The caller checks the size in bytes, which is never less than the length.
  if (text.length > MAX_IMPORT_BYTES) return { code: 'fileTooLarge' };
  if (text.includes('\uFFFD') || text.includes('\0')) return { code: 'notUtf8' };
  return text.trim() === '' ? { code: 'noEntries' } : undefined;
}

function findRowsProblem(rows: CsvRow[], unreadableRows: UnreadableRow[]): CsvProblem | undefined {
  if (rows.length > MAX_IMPORT_ENTRY_COUNT) return { code: 'tooManyEntries' };
  if (rows.length === 0) return unreadableRows.length === 0 ? { code: 'noEntries' } : undefined;
  if (rows.every((row) => !row.start && !row.end)) return { code: 'noTimeColumns' };
  return rows.every((row) => !row.date) ? { code: 'noDateColumn' } : undefined;
}

function listUsers(rows: CsvRow[]): string[] {
  const spellings = [...new Set(rows.map((row) => row.user))].filter(Boolean);
  const users = [...groupBy(spellings, normalizeName).values()].flatMap((group) => group[0] ?? []);
  return users.length > 1 ? users : [];
}

/** `fileText` is the file decoded as UTF-8, with U+FFFD in place of invalid bytes. */
export function readCsv(fileText: string): CsvReadResult {
  const textProblem = findTextProblem(fileText);
  if (textProblem) return { problem: textProblem };

  const text = fileText.replace(/\uFEFF/g, '').replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  if ('problem' in layout) return layout;

  const records = parseRecords(text, layout.delimiter);
  const quoteErrors = records.filter((record) => record.hasQuoteError);
  if (quoteErrors[0] && quoteErrors.length >= MAX_QUOTE_ERROR_COUNT) {
    return { problem: { code: 'tooManyQuoteErrors', lineNumber: quoteErrors[0].lineNumber } };
  }

  const { headers, rows, unreadableRows } = collectRows(
    records.filter((record) => record.lineNumber > layout.headerLineNumber),
    layout.header,
  );
  const problem =
    headers.map(findHeaderProblem).find(Boolean) ?? findRowsProblem(rows, unreadableRows);
  if (problem) return { problem };

  const dates = detectDateOrder(rows);
  return 'problem' in dates
    ? dates
    : { file: { rows, unreadableRows, users: listUsers(rows), ...dates } };
}
