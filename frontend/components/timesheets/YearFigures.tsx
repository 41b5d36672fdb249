import type { YearOverview } from '@/domain/periodHours';
import { useCurrentMonth } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePalette } from '@/theme/useTheme';

import { Card } from '../Card';
import { ModeSplit } from '../charts/ModeSplit';
import { StackedBarChart } from '../charts/StackedBarChart';
import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { SummaryCard } from '../SummaryCard';
import { Text } from '../Text';

const MIN_MONTH_SCALE_HUNDREDTHS = 4000;

export function YearFigures({ overview }: { overview: YearOverview }) {
  const { t, formatHours, formatMonth } = useLocalizer();
  const { primary } = usePalette();
  const currentMonth = useCurrentMonth();
  const formatShare = (hundredths: number) =>
    t('year.percent', { percent: Math.round((100 * hundredths) / overview.total) });
  return (
    <>
      <SummaryCard
        figures={[
          {
            label: t('timesheets.total'),
            value: t('common.hours', { hours: formatHours(overview.total) }),
          },
          { label: t('year.remoteShare'), value: formatShare(overview.remote) },
        ]}
      />
      <Card>
        <Text variant="caption" role="heading">
          {t('year.perMonth')}
        </Text>
        <StackedBarChart
          periods={overview.months}
          currentPeriod={currentMonth}
          height={140}
          minScaleHundredths={MIN_MONTH_SCALE_HUNDREDTHS}
          formatValue={(hundredths) => String(Math.round(hundredths / 100))}
          formatShortLabel={(month) => formatMonth(month).charAt(0)}
          formatLongLabel={formatMonth}
        />
      </Card>
      <Section title={t('year.perCustomer')}>
        <ListCard>
          {overview.byCustomer.map(({ customer, hundredths }) => (
            <ListRow
              key={customer.id}
              dotColor={customer.color}
              title={customer.name}
              subtitle={formatShare(hundredths)}
              value={formatHours(hundredths)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('year.perMode')}>
        <Card>
          <ModeSplit remote={overview.remote} onsite={overview.onsite} color={primary} />
        </Card>
      </Section>
    </>
  );
}
