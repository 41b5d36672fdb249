import type { TimesheetTotals } from '@/domain/timesheet';
import { useLocalizer } from '@/hooks/useLocalizer';

import { FigureRow, type Figure } from '../FigureRow';

export function TotalsCard({ totals }: { totals: TimesheetTotals }) {
  const { t, formatHours } = useLocalizer();
  const figures: Figure[] = [
    { label: t('common.modes.remote'), value: formatHours(totals.remote) },
    { label: t('common.modes.onsite'), value: formatHours(totals.onsite) },
    { label: t('timesheets.total'), value: formatHours(totals.total), isHighlighted: true },
  ];
  if (totals.personDays !== undefined) {
    figures.push({ label: t('sheet.personDays'), value: formatHours(totals.personDays) });
  }
  return <FigureRow figures={figures} />;
}
