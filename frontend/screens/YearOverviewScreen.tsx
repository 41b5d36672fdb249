import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/layouts/Header';
import { ScrollScreen } from '@/components/layouts/Screen';
import { YearSelector } from '@/components/layouts/YearSelector';
import { YearFigures } from '@/components/timesheets/YearFigures';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useYearOverview } from '@/hooks/useYearOverview';
import type { ScreenProps } from '@/navigation/routes';

export function YearOverviewScreen({ route }: ScreenProps<'YearOverview'>) {
  const { t } = useLocalizer();
  const { year, selectYear, overview } = useYearOverview(route.params.year);
  return (
    <ScrollScreen header={<StackHeader title={t('year.title')} />}>
      <YearSelector year={year} onChange={selectYear} />
      {overview.total > 0 ? (
        <YearFigures overview={overview} />
      ) : (
        <EmptyState
          icon="chart-bar"
          title={t('year.emptyTitle')}
          message={t('year.emptyMessage')}
        />
      )}
    </ScrollScreen>
  );
}
