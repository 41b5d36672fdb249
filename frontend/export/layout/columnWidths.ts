import { sumBy } from '@/domain/collections';

import type { SheetColumn } from '../sheetContent';

import { measureText } from './textWrapping';

/** In pixels. */
export interface TableMetrics {
  width: number;
  fontSize: number;
  /** The left and right padding of a cell together. */
  cellPadding: number;
}

export interface SizedColumn extends SheetColumn {
  width: number;
}

/** The widest value of each column, including its total. */
const WIDEST_VALUES = {
  date: '00 May',
  weekday: 'Wed',
  start: '00:00',
  end: '00:00',
  break: '00:00',
  remote: '000,00',
  onsite: '000,00',
  total: '000,00',
  description: '',
};
/** Labels wrap instead of taking more than this share of the table from the description. */
const MAX_VALUE_COLUMNS_SHARE = 0.72;

/** Fits the columns to their labels and values. The description takes the remaining width. */
export function sizeColumns(
  columns: SheetColumn[],
  metrics: TableMetrics,
  getMinWidth: (column: SheetColumn) => number = () => 0,
): SizedColumn[] {
  const measureCell = (text: string) =>
    Math.ceil(measureText(text, metrics.fontSize)) + metrics.cellPadding;
  const valueColumns = columns.filter(({ key }) => key !== 'description');
  const maxLabelWidth = (metrics.width * MAX_VALUE_COLUMNS_SHARE) / valueColumns.length;
  const getContentWidth = (column: SheetColumn) =>
    Math.max(
      getMinWidth(column),
      measureCell(WIDEST_VALUES[column.key]),
      measureCell(column.totalText),
      Math.min(measureCell(column.label), maxLabelWidth),
    );

  const freeWidth = metrics.width - sumBy(valueColumns, getContentWidth);
  const extraWidth = valueColumns.length === columns.length ? freeWidth / columns.length : 0;
  return columns.map((column) => ({
    ...column,
    width: column.key === 'description' ? freeWidth : getContentWidth(column) + extraWidth,
  }));
}
