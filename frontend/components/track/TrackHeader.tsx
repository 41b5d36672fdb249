import { memo } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useWeekHours } from '@/hooks/useWeekHours';

import { HEADER_FONT_SCALE, TabHeader } from '../layouts/Header';
import { Text } from '../Text';

export const TrackHeader = memo(function TrackHeader() {
  const { t, formatHours, formatLongDay } = useLocalizer();
  const { today, days } = useWeekHours();
  const hundredths = days.find((day) => day.period === today)?.total ?? 0;
  const total = t('common.hours', { hours: formatHours(hundredths) });
  const textProps = {
    color: 'onHeader',
    align: 'right',
    maxFontSizeMultiplier: HEADER_FONT_SCALE,
  } as const;
  return (
    <TabHeader
      title={t('common.tabs.Track')}
      subtitle={formatLongDay(today)}
      trailing={
        <View accessible aria-label={`${t('common.today')} ${total}`}>
          <Text variant="caption" {...textProps}>
            {t('common.today')}
          </Text>
          <Text variant="figure" {...textProps}>
            {total}
          </Text>
        </View>
      }
    />
  );
});
