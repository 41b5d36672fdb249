import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { GoToTimerButton } from '@/components/GoToTimerButton';
import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/layouts/Header';
import { MonthSelector } from '@/components/layouts/MonthSelector';
import { ScrollScreen } from '@/components/layouts/Screen';
import { Notice } from '@/components/Notice';
import { SummaryCard } from '@/components/SummaryCard';
import { TimesheetCard } from '@/components/timesheets/TimesheetCard';
import { getYear } from '@/domain/calendar';
import { sumSheetHours } from '@/domain/periodHours';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePendingSheets } from '@/hooks/usePendingSheets';
import { useSelectedMonth } from '@/hooks/useSelectedMonth';
import { useMonthTimesheets } from '@/hooks/useTimesheets';

export function TimesheetsScreen() {
  const navigation = useNavigation();
  const { t, formatHours } = useLocalizer();
  const { month, selectMonth } = useSelectedMonth();
  const timesheets = useMonthTimesheets(month);
  const pendingCount = usePendingSheets().length;
  const submittedCount = timesheets.filter(({ sheet }) => sheet.status === 'submitted').length;
  const openYear = () => navigation.navigate('YearOverview', { year: getYear(month) });

  return (
    <ScrollScreen
      header={
        <TabHeader
          title={t('common.tabs.Timesheets')}
          trailing={
            <IconButton
              icon="chart-bar"
              color="onHeader"
              label={t('year.title')}
              onPress={openYear}
            />
          }
        >
          <MonthSelector month={month} onChange={selectMonth} />
        </TabHeader>
      }
    >
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon="calendar-alert"
          message={t('timesheets.pendingCount', { count: pendingCount })}
          onPress={() => navigation.navigate('PendingSheets')}
        />
      )}
      {timesheets.length > 0 ? (
        <SummaryCard
          figures={[
            {
              label: t('timesheets.total'),
              value: t('common.hours', { hours: formatHours(sumSheetHours(timesheets)) }),
            },
            {
              label: t('timesheets.status.submitted'),
              value: t('timesheets.submittedOf', { submittedCount, sheetCount: timesheets.length }),
            },
          ]}
        />
      ) : (
        <EmptyState
          icon="file-document-outline"
          title={t('timesheets.empty.title')}
          message={t('timesheets.empty.message')}
        >
          <GoToTimerButton />
        </EmptyState>
      )}
      {timesheets.map((timesheet) => (
        <TimesheetCard
          key={timesheet.customer.id}
          timesheet={timesheet}
          onPress={() =>
            navigation.navigate('TimesheetPreview', { customerId: timesheet.customer.id, month })
          }
        />
      ))}
    </ScrollScreen>
  );
}
