import { memo } from 'react';

import { sumBy } from '@/domain/collections';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWeekHours } from '@/hooks/useWeekHours';

import { Card } from '../Card';
import { StackedBarChart } from '../charts/StackedBarChart';
import { Row } from '../Row';
import { Text } from '../Text';

const FULL_DAY_HUNDREDTHS = 800;

export const WeekCard = memo(function WeekCard() {
  const { t, formatHours, formatWeekday, formatLongDay } = useLocalizer();
  const { today, days } = useWeekHours();
  return (
    <Card>
      <Row isSpread>
        <Text variant="caption" role="heading">
          {t('track.thisWeek')}
        </Text>
        <Text variant="strong">
          {t('common.hours', { hours: formatHours(sumBy(days, (day) => day.total)) })}
        </Text>
      </Row>
      <StackedBarChart
        periods={days}
        currentPeriod={today}
        height={68}
        minScaleHundredths={FULL_DAY_HUNDREDTHS}
        formatShortLabel={formatWeekday}
        formatLongLabel={formatLongDay}
      />
    </Card>
  );
});
