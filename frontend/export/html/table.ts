import clsx from 'clsx';

import type { ColumnKey } from '@contracts/templateExtraction';

import { sumBy } from '@/domain/collections';
import type { Localizer } from '@/locales/localizer';

import type { SizedColumn } from '../layout/columnWidths';
import type { RowSegment } from '../layout/pagination';
import { getSegmentText, isDayOff } from '../layout/rowSegments';
import { formatCell } from '../sheetColumns';

import { escapeHtml, getTextHeight, type HtmlBlock } from './markup';
import { SIZES } from './stylesheet';

function renderCells(
  tag: 'th' | 'td',
  columns: SizedColumn[],
  getText: (column: SizedColumn) => string,
): string {
  return columns
    .map((column) => {
      const className = clsx(column.key, { right: column.isRightAligned });
      return `<${tag} class="${className}">${escapeHtml(getText(column))}</${tag}>`;
    })
    .join('');
}

function getOuterRowHeight(columns: SizedColumn[], field: 'label' | 'totalText'): number {
  const heights = columns.map((column) =>
    getTextHeight(column[field], 'cell', column.width - 2 * SIZES.cellPaddingX),
  );
  return Math.max(...heights) + SIZES.outerRowPadding;
}

/** The widths are percentages, because print engines differ in the pixels that a page has. */
export function renderTableHead(columns: SizedColumn[]): HtmlBlock {
  const tableWidth = sumBy(columns, ({ width }) => width);
  const widths = columns
    .map(({ width }) => `<col style="width: ${((100 * width) / tableWidth).toFixed(3)}%">`)
    .join('');
  const cells = renderCells('th', columns, ({ label }) => label);
  return {
    html: `<colgroup>${widths}</colgroup><thead><tr>${cells}</tr></thead>`,
    height: getOuterRowHeight(columns, 'label'),
  };
}

export function renderTotalsRow(columns: SizedColumn[]): HtmlBlock {
  return {
    html: `<tr class="totals">${renderCells('td', columns, ({ totalText }) => totalText)}</tr>`,
    height: getOuterRowHeight(columns, 'totalText'),
  };
}

function formatSegmentCell(key: ColumnKey, segment: RowSegment, localizer: Localizer): string {
  if (key === 'description') return getSegmentText(segment);
  const isPrinted = !segment.isContinuation || key === 'date' || key === 'weekday';
  return isPrinted ? formatCell(key, segment.row, localizer) : '';
}

export function renderDayRow(
  segment: RowSegment,
  columns: SizedColumn[],
  localizer: Localizer,
): string {
  const { row, isContinuation } = segment;
  const className = clsx('day', {
    'day-off': isDayOff(row),
    blank: !row.work,
    continuation: isContinuation,
  });
  const cells = renderCells('td', columns, ({ key }) => formatSegmentCell(key, segment, localizer));
  return `<tr class="${className}">${cells}</tr>`;
}
