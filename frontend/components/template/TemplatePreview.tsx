import type { Timesheet } from '@/domain/timesheet';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/locales/localizer';

import { Section } from '../layouts/Section';
import { HeaderFieldsCard } from '../timesheets/HeaderFieldsCard';
import { SheetTable } from '../timesheets/SheetTable';

const PREVIEW_ROW_COUNT = 3;

/** A few days of the customer's own sheet in the layout being edited. */
export function TemplatePreview({
  timesheet,
  sheetLocalizer,
}: {
  timesheet: Timesheet;
  sheetLocalizer: Localizer;
}) {
  const { t, formatMonth } = useLocalizer();
  const workRows = timesheet.rows.filter((row) => row.work);
  const rows = (workRows.length > 0 ? workRows : timesheet.rows).slice(0, PREVIEW_ROW_COUNT);
  return (
    <Section title={t('template.preview', { month: formatMonth(timesheet.month) })}>
      <HeaderFieldsCard timesheet={timesheet} localizer={sheetLocalizer} />
      <SheetTable timesheet={timesheet} localizer={sheetLocalizer} rows={rows} />
    </Section>
  );
}
