import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/layouts/Header';
import { Screen } from '@/components/layouts/Screen';
import { GroupedList } from '@/components/lists/GroupedList';
import { getById, groupBy } from '@/domain/collections';
import { getMonthSheet } from '@/domain/status';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePendingSheets } from '@/hooks/usePendingSheets';
import { useAppData } from '@/hooks/useSession';
import type { SheetKey } from '@/models/monthSheet';
import type { ScreenProps } from '@/navigation/routes';

export function PendingSheetsScreen({ navigation }: ScreenProps<'PendingSheets'>) {
  const { t, formatMonth } = useLocalizer();
  const { customers, monthSheets } = useAppData();
  const sheetsByMonth = groupBy(usePendingSheets(), (key) => key.month);

  function createRow(key: SheetKey) {
    const { name, color } = getById(customers, key.customerId);
    return {
      title: name,
      subtitle: t(`timesheets.status.${getMonthSheet(monthSheets, key).status}`),
      dotColor: color,
      hasChevron: true,
      onPress: () => navigation.navigate('TimesheetPreview', key),
    };
  }

  return (
    <Screen header={<StackHeader title={t('timesheets.pending.title')} />}>
      <GroupedList
        groups={[...sheetsByMonth].map(([month, keys]) => ({
          title: formatMonth(month),
          data: keys.map(createRow),
        }))}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title={t('timesheets.pending.emptyTitle')}
            message={t('timesheets.pending.emptyMessage')}
          >
            <Button variant="tonal" label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
