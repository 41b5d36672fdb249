import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

import { renderClosing } from './html/closing';
import { renderHeader } from './html/header';
import { escapeHtml, renderText } from './html/markup';
import {
  renderStylesheet,
  SIZES,
  TEXT_STYLES,
  type RowDensity,
  type SheetFonts,
} from './html/stylesheet';
import { renderDayRow, renderTableHead, renderTotalsRow } from './html/table';
import { sizeColumns } from './layout/columnWidths';
import { getPageFormat, getPrintableSize, type PageFormat } from './layout/pageFormat';
import { paginateRows, type PageMetrics, type RowSegment } from './layout/pagination';
import { listRowSegments } from './layout/rowSegments';
import { buildSheetContent } from './sheetContent';

export type { SheetFonts };

/** The printer applies the size and the margins, in points: iOS ignores `@page` rules. */
export interface PrintDocument extends PageFormat {
  html: string;
}

/**
 * WebKit prints a CSS pixel as 0.80 pt and Chromium as 0.75 pt. Pages are filled for the larger
 * pixel and a little less, because a block of the full page height adds a blank page.
 */
const POINTS_PER_PIXEL = 0.807;

/** From loose to tight, in pixels. */
const DESCRIPTION_FONT_SIZES = [TEXT_STYLES.cell.fontSize, 10, 9];
const ROW_PADDINGS = [10, 8, 6, 4, 2];
const MULTI_PAGE_DENSITY: RowDensity = {
  descriptionFontSize: TEXT_STYLES.cell.fontSize,
  rowPadding: 6,
};
const MAX_UNSPLIT_LINE_COUNT = 20;

/** Takes the loosest density that fits the rows on one page, if there is one. */
function fitRows(
  wrapRows: (fontSize: number) => RowSegment[],
  metrics: Omit<PageMetrics, 'rowPadding'>,
): { density: RowDensity; pages: RowSegment[][] } {
  for (const descriptionFontSize of DESCRIPTION_FONT_SIZES) {
    const segments = wrapRows(descriptionFontSize);
    for (const rowPadding of ROW_PADDINGS) {
      const pages = paginateRows(segments, { ...metrics, rowPadding });
      if (pages.length === 1) return { density: { descriptionFontSize, rowPadding }, pages };
    }
  }
  const { descriptionFontSize, rowPadding } = MULTI_PAGE_DENSITY;
  return {
    density: MULTI_PAGE_DENSITY,
    pages: paginateRows(wrapRows(descriptionFontSize), { ...metrics, rowPadding }),
  };
}

/** Each page is its own table, because WebKit does not repeat a table's head across pages. */
export function renderTimesheetHtml(
  timesheet: Timesheet,
  localizer: Localizer,
  fonts: SheetFonts,
): PrintDocument {
  const format = getPageFormat(timesheet);
  const { width, height } = getPrintableSize(format, POINTS_PER_PIXEL);
  const content = buildSheetContent(timesheet, localizer);
  const { fontSize, lineHeight } = TEXT_STYLES.cell;
  const tableMetrics = { width, fontSize, cellPadding: 2 * SIZES.cellPaddingX };
  const columns = sizeColumns(content.columns, tableMetrics);

  const header = renderHeader(timesheet, content.headerFields, width, localizer);
  const tableHead = renderTableHead(columns);
  const totalsRow = renderTotalsRow(columns);
  const closing = renderClosing(timesheet, content, width, localizer);
  const footer = renderText(content.footer, 'note', width - SIZES.pageNumberWidth);
  const contentHeight = height - footer.height;

  const wrapRows = (descriptionFontSize: number) =>
    listRowSegments(
      timesheet.rows,
      columns,
      { ...tableMetrics, fontSize: descriptionFontSize },
      localizer,
    );
  const { pages, density } = fitRows(wrapRows, {
    pageHeight: contentHeight - tableHead.height - SIZES.blockGap,
    headerHeight: header.height,
    closingHeight: totalsRow.height + closing.height,
    lineHeight,
    maxUnsplitLineCount: MAX_UNSPLIT_LINE_COUNT,
  });

  function renderPage(pageSegments: RowSegment[], index: number): string {
    const isLast = index === pages.length - 1;
    const rows = pageSegments
      .map((segment) => renderDayRow(segment, columns, localizer))
      .join('\n');
    const pageNumber = localizer.t('sheet.page', { page: index + 1, pageCount: pages.length });
    return `<section class="page">
<div class="content">
${index === 0 ? header.html : ''}
<table class="cell">${tableHead.html}<tbody>${rows}${isLast ? totalsRow.html : ''}</tbody></table>
${isLast ? closing.html : ''}
</div>
<footer>${footer.html}<p class="note page-number">${escapeHtml(pageNumber)}</p></footer>
</section>`;
  }

  const html = `<!DOCTYPE html>
<html lang="${localizer.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${localizer.t('sheet.title')} · ${content.footer}`)}</title>
<style>${renderStylesheet(fonts, contentHeight, density)}</style>
</head>
<body>${pages.map(renderPage).join('\n')}</body>
</html>`;
  return { ...format, html };
}
