import type { TimesheetRow } from '@/domain/timesheet';

/** A day's table row, or one part of it when its description continues in further rows. */
export interface RowSegment {
  row: TimesheetRow;
  /** The description's lines, as `wrapText` returns them. */
  lines: string[];
  /** A continuation repeats no times or hours, so each figure is printed once. */
  isContinuation: boolean;
}

/** Heights are pixels. */
export interface PageMetrics {
  /** The height that a page has for rows. */
  pageHeight: number;
  /** The part of `pageHeight` that the header takes on the first page. */
  headerHeight: number;
  /** The part of `pageHeight` that the totals and signatures take on the last page. */
  closingHeight: number;
  lineHeight: number;
  /** The height of a row besides its lines. */
  rowPadding: number;
  /** A row of up to this many lines moves to the next page as a whole. */
  maxUnsplitLineCount: number;
}

export function splitSegment(segment: RowSegment, lineCount: number): [RowSegment, RowSegment] {
  return [
    { ...segment, lines: segment.lines.slice(0, lineCount) },
    { ...segment, lines: segment.lines.slice(lineCount), isContinuation: true },
  ];
}

/** Distributes the rows over pages. The last row stays on the page of the totals. */
export function paginateRows(segments: RowSegment[], metrics: PageMetrics): RowSegment[][] {
  const { pageHeight, lineHeight, rowPadding } = metrics;
  const pages: RowSegment[][] = [];
  const queue = [...segments];
  let page: RowSegment[] = [];
  let freeHeight = pageHeight - metrics.headerHeight;

  for (let segment = queue.shift(); segment; segment = queue.shift()) {
    const lineCount = segment.lines.length;
    const height = lineCount * lineHeight + rowPadding;
    const reservedHeight = queue.length === 0 ? metrics.closingHeight : 0;
    const fittingLineCount = Math.floor((freeHeight - rowPadding) / lineHeight);
    const isSplittable = lineCount > metrics.maxUnsplitLineCount && fittingLineCount > 0;
    const isBlankPage = freeHeight === pageHeight;

    if (height + reservedHeight <= freeHeight || (isBlankPage && !isSplittable)) {
      page.push(segment);
      freeHeight -= height;
      continue;
    }
    if (isSplittable) {
      const [head, tail] = splitSegment(segment, Math.min(fittingLineCount, lineCount - 1));
      page.push(head);
      queue.unshift(tail);
    } else {
      queue.unshift(segment);
    }
    pages.push(page);
    page = [];
    freeHeight = pageHeight;
  }
  return [...pages, page];
}
