import type { ColumnKey } from '@contracts/templateExtraction';

import type { Timesheet, TimesheetRow } from '@/domain/timesheet';
import { formatCell, formatTotalCell } from '@/export/sheetColumns';
import type { Localizer } from '@/locales/localizer';

export interface TableColumn {
  key: ColumnKey;
  label: string;
  /** In points at the default text size. Spare width is shared out in the same proportion. */
  minWidth: number;
  align: 'left' | 'right';
  isBold: boolean;
  formatRow: (row: TimesheetRow) => string;
  total: string;
}

const MIN_WIDTHS: Record<ColumnKey, number> = {
  date: 52,
  weekday: 36,
  start: 42,
  end: 42,
  break: 38,
  remote: 47,
  onsite: 47,
  total: 50,
  description: 150,
};
const HEADER_CHARACTER_WIDTH = 6.6;
const MAX_UNWRAPPED_LABEL_LENGTH = 12;
const TEMPLATE_COLUMN_GAP = 10;
const LEFT_ALIGNED_KEYS: ColumnKey[] = ['date', 'weekday', 'description'];
const BOLD_KEYS: ColumnKey[] = ['remote', 'onsite', 'total'];
/** With the day, these fit a phone's width. The files also print the total and the description. */
const COMPACT_KEYS: ColumnKey[] = ['start', 'end', 'break', 'remote', 'onsite'];

function createColumn(
  key: ColumnKey,
  label: string,
  timesheet: Timesheet,
  localizer: Localizer,
): TableColumn {
  return {
    key,
    label,
    minWidth: MIN_WIDTHS[key],
    align: LEFT_ALIGNED_KEYS.includes(key) ? 'left' : 'right',
    isBold: BOLD_KEYS.includes(key),
    formatRow: (row) => formatCell(key, row, localizer),
    total: formatTotalCell(key, timesheet.totals, localizer),
  };
}

/** A short label stays on one line. A longer one wraps between its words. */
function getLabelWidth(label: string): number {
  const longestWordLength = Math.max(...label.split(' ').map((word) => word.length));
  return (
    Math.max(longestWordLength, Math.min(label.length, MAX_UNWRAPPED_LABEL_LENGTH)) *
    HEADER_CHARACTER_WIDTH
  );
}

/** The template's columns, or else a compact form of the standard layout. */
export function listTableColumns(timesheet: Timesheet, localizer: Localizer): TableColumn[] {
  const { t, formatWeekday } = localizer;
  if (timesheet.template) {
    return timesheet.template.columns.map(({ key, label }) => ({
      ...createColumn(key, label, timesheet, localizer),
      minWidth: Math.max(MIN_WIDTHS[key], getLabelWidth(label)) + TEMPLATE_COLUMN_GAP,
    }));
  }
  return [
    {
      ...createColumn('date', t('sheet.columns.weekday'), timesheet, localizer),
      formatRow: ({ date }) => `${date.slice(-2)} ${formatWeekday(date)}`,
    },
    ...COMPACT_KEYS.map((key) =>
      createColumn(key, t(`sheet.columns.${key}`), timesheet, localizer),
    ),
  ];
}
