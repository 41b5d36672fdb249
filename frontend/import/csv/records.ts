/** Splits CSV text into records and tracks their line numbers. */
import Papa from 'papaparse';

import { parseTime } from './timeCells';

export interface CsvRecord {
  lineNumber: number;
  /** Trimmed. Empty if `hasQuoteError`. */
  cells: string[];
  hasQuoteError: boolean;
}

/** Each quote error costs a pass over the rest of the text, so their number is bounded. */
export const MAX_QUOTE_ERROR_COUNT = 100;

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

/** Papa Parse recognises an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const openingQuote = `"(?:"")*(?!")|"" *(?:${delimiter}|$)`;
  return text.replace(new RegExp(`(^|${delimiter}) +(?=${openingQuote})`, 'gm'), '$1');
}

/** Two stray quotes are valid CSV, but they turn the rows between them into one cell. */
function containsOtherRows(cell: string, delimiter: string): boolean {
  if (!cell.includes('\n')) return false;
  const pieces = cell.split(delimiter);
  return pieces.filter((piece) => piece.includes(':') && parseTime(piece.trim())).length >= 2;
}

/**
 * `text` must use LF line endings. After a quote error, parsing resumes on the next line.
 * It stops at `maxRecordCount` records or `MAX_QUOTE_ERROR_COUNT` errors.
 */
export function parseRecords(text: string, delimiter: string, maxRecordCount = Infinity) {
  const records: CsvRecord[] = [];
  let remainingText = removeSpacesBeforeQuotes(text, delimiter);
  let lineNumber = 1;

  for (let errorCount = 0; remainingText && errorCount < MAX_QUOTE_ERROR_COUNT; errorCount++) {
    const input = remainingText;
    let recordOffset = 0;
    remainingText = '';
    Papa.parse<string[]>(input, {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }, parser) => {
        const hasQuoteError =
          errors.length > 0 || data.some((cell) => containsOtherRows(cell, delimiter));
        const cells = hasQuoteError ? [] : data.map((cell) => cell.trim());
        records.push({ lineNumber, cells, hasQuoteError });
        if (records.length >= maxRecordCount) return parser.abort();

        if (hasQuoteError) {
          const lineEnd = input.indexOf('\n', recordOffset);
          remainingText = lineEnd === -1 ? '' : input.slice(lineEnd + 1);
          lineNumber++;
          return parser.abort();
        }
        lineNumber += countLineBreaks(input.slice(recordOffset, meta.cursor));
        recordOffset = meta.cursor;
      },
    });
  }
  return records;
}
