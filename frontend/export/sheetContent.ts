/** What the PDF and the Excel file print around the day rows, so that both say the same. */
import type { ColumnKey, TemplateColumn } from '@contracts/templateExtraction';

import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

import { resolveHeaderFields, type HeaderField } from './headerFields';
import { formatTotalCell, getSheetColumns } from './sheetColumns';
import { listSheetNotes } from './sheetNotes';

const HOUR_KEYS = ['remote', 'onsite', 'total'] as const;
const TEXT_KEYS: ColumnKey[] = ['date', 'weekday', 'description'];

export interface SheetColumn extends TemplateColumn {
  isRightAligned: boolean;
  /** The column's cell in the totals row: a figure, a label or ''. */
  totalText: string;
}

export interface SheetHeaderField extends HeaderField {
  /** A second, lighter line below the value. */
  detail?: string;
}

export interface SummaryFigure {
  key: (typeof HOUR_KEYS)[number] | 'personDays';
  label: string;
  hundredths: number;
}

export interface SheetContent {
  headerFields: SheetHeaderField[];
  columns: SheetColumn[];
  /** The totals that are printed below the table. */
  summary: SummaryFigure[];
  notes: string[];
  /** Identifies the sheet on each page. */
  footer: string;
}

function listHeaderFields(timesheet: Timesheet, localizer: Localizer): SheetHeaderField[] {
  const templateFields = resolveHeaderFields(timesheet, localizer);
  if (templateFields.length > 0) return templateFields;

  const { t, formatDate } = localizer;
  const { customer, month, projectNames, rows, taxId } = timesheet;
  const projectsLabel = t('sheet.projects', { count: projectNames.length });
  return [
    {
      label: t('sheet.freelancer'),
      value: timesheet.freelancerName,
      detail: taxId && `${t('sheet.taxId')} ${taxId}`,
    },
    { label: t('sheet.customer'), value: customer.name, detail: customer.reference },
    {
      label: t('sheet.period'),
      value: `${formatDate(`${month}-01`)} – ${formatDate(`${month}-${rows.length}`)}`,
      detail: projectNames.length > 0 ? `${projectsLabel}: ${projectNames.join(', ')}` : undefined,
    },
  ];
}

function listColumns(timesheet: Timesheet, localizer: Localizer): SheetColumn[] {
  const { totals } = timesheet;
  const columns = getSheetColumns(timesheet, localizer);
  const labelIndex = columns.findIndex(({ key }) => formatTotalCell(key, totals, localizer) === '');

  function getTotalText(key: ColumnKey, index: number): string {
    if (index === labelIndex) return localizer.t('sheet.total');
    // This caption continues the figure on its left: "104,50 Stunden an 15 Arbeitstagen".
    if (key === 'description' && columns[index - 1]?.key === 'total') {
      return localizer.t('sheet.workDays', { count: totals.workDayCount });
    }
    return formatTotalCell(key, totals, localizer);
  }

  return columns.map(({ key, label }, index) => ({
    key,
    label,
    isRightAligned: !TEXT_KEYS.includes(key),
    totalText: getTotalText(key, index),
  }));
}

function hasColumn(columns: TemplateColumn[], key: ColumnKey): boolean {
  return columns.some((column) => column.key === key);
}

function listSummaryFigures(
  { totals, terms }: Timesheet,
  columns: TemplateColumn[],
  { t, formatDecimal }: Localizer,
): SummaryFigure[] {
  const figures: SummaryFigure[] = HOUR_KEYS.every((key) => hasColumn(columns, key))
    ? []
    : HOUR_KEYS.map((key) => ({
        key,
        label: t(`sheet.hourTotals.${key}`),
        hundredths: totals[key],
      }));
  if (totals.personDays !== undefined && terms.hoursPerPersonDay !== undefined) {
    figures.push({
      key: 'personDays',
      label: t('sheet.personDaysAt', { hours: formatDecimal(terms.hoursPerPersonDay) }),
      hundredths: totals.personDays,
    });
  }
  return figures;
}

/** Names the holidays for a table that has no description column to name them in. */
function listHolidayNotes({ rows }: Timesheet, { t, formatDayAndMonth }: Localizer): string[] {
  const holidays = rows.flatMap(({ date, holiday }) =>
    holiday ? [`${formatDayAndMonth(date)} ${t(`sheet.holidays.${holiday}`)}`] : [],
  );
  return holidays.length > 0 ? [t('sheet.notes.holidays', { holidays: holidays.join(', ') })] : [];
}

export function buildSheetContent(timesheet: Timesheet, localizer: Localizer): SheetContent {
  const columns = listColumns(timesheet, localizer);
  const holidayNotes = hasColumn(columns, 'description')
    ? []
    : listHolidayNotes(timesheet, localizer);
  return {
    headerFields: listHeaderFields(timesheet, localizer),
    columns,
    summary: listSummaryFigures(timesheet, columns, localizer),
    notes: [...listSheetNotes(timesheet, localizer), ...holidayNotes],
    footer: [
      timesheet.freelancerName,
      timesheet.customer.name,
      localizer.formatMonth(timesheet.month),
    ]
      .filter(Boolean)
      .join(' · '),
  };
}
