import fc from 'fast-check';

import { paginateRows, type RowSegment } from '@/export/layout/pagination';
import { measureText, wrapText } from '@/export/layout/textWrapping';

const SEED = { seed: 20260312 };

describe('wrapText', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aWi  \n😀'), maxLength: 500, size: 'max' });

  it('loses no character', () => {
    fc.assert(
      fc.property(text, (value) => wrapText(value, 60, 11).join('') === value),
      SEED,
    );
  });

  it('makes no line wider than the width', () => {
    const fitsWidth = (line: string) => measureText(line.trimEnd(), 11) <= 60.001;
    fc.assert(
      fc.property(text, (value) => wrapText(value, 60, 11).every(fitsWidth)),
      SEED,
    );
  });
});

describe('paginateRows', () => {
  const metrics = {
    pageHeight: 600,
    headerHeight: 150,
    closingHeight: 200,
    lineHeight: 14,
    rowPadding: 6,
    maxUnsplitLineCount: 20,
  };
  const segments = fc
    .array(fc.integer({ min: 1, max: 120 }), { minLength: 1, maxLength: 31 })
    .map((lineCounts) =>
      lineCounts.map((length, rowIndex): RowSegment => ({
        row: { date: '2026-03-01', isWeekend: false, entries: [] },
        lines: Array.from({ length }, (_, lineIndex) => `${rowIndex}.${lineIndex}`),
        isContinuation: false,
      })),
    );
  const listLines = (rows: RowSegment[]) => rows.flatMap(({ lines }) => lines);

  it('keeps every line in order', () => {
    fc.assert(
      fc.property(segments, (rows) => {
        expect(listLines(paginateRows(rows, metrics).flat())).toEqual(listLines(rows));
      }),
      SEED,
    );
  });

  it('leaves room for the header and the closing block', () => {
    fc.assert(
      fc.property(segments, (rows) => {
        const pages = paginateRows(rows, metrics);
        const heights = pages.map(
          (page) => listLines(page).length * metrics.lineHeight + page.length * metrics.rowPadding,
        );
        heights[0]! += metrics.headerHeight;
        heights[pages.length - 1]! += metrics.closingHeight;
        expect(Math.max(...heights)).toBeLessThanOrEqual(metrics.pageHeight);
      }),
      SEED,
    );
  });

  it('never leaves the totals on a page without a day', () => {
    fc.assert(
      fc.property(segments, (rows) => paginateRows(rows, metrics).at(-1)!.length > 0),
      SEED,
    );
  });
});
