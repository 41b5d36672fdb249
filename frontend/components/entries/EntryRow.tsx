import { memo } from 'react';
import { View } from 'react-native';

import { getDayOfMonth, getMonth, getYear } from '@/domain/calendar';
import { formatAssignment } from '@/domain/customers';
import { getWorkedMinutes } from '@/domain/entryTimes';
import { convertToHundredths } from '@/domain/hours';
import type { EntryListItem } from '@/hooks/useEntryList';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatDuration } from '@/locales/formatter';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { ColorDot } from '../ColorDot';
import { MODE_ICONS } from '../forms/ModeField';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DATE_FONT_SCALE = 1.2;

function Tag({ text, icon }: { text: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={15} />}
      <Text variant="small" color="onSurface">
        {text}
      </Text>
    </View>
  );
}

/** Shows the day's hours or, in search results, which span many months, the month and year. */
function DateLabel({
  date,
  hundredths,
  isToday,
}: {
  date: string;
  hundredths?: number;
  isToday: boolean;
}) {
  const { formatWeekday, formatHours, formatShortMonthName } = useLocalizer();
  const isSearchResult = hundredths === undefined;
  return (
    <>
      <Text
        variant="figure"
        color={isToday ? 'primary' : 'onSurface'}
        maxFontSizeMultiplier={DATE_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={DATE_FONT_SCALE}>
        {isSearchResult ? formatShortMonthName(getMonth(date)) : formatWeekday(date)}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={DATE_FONT_SCALE}>
        {isSearchResult ? getYear(date) : formatHours(hundredths)}
      </Text>
    </>
  );
}

interface EntryRowProps extends EntryListItem {
  isToday: boolean;
  onPress: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { entry, project, isFirstOfDay, isLastOfDay, isToday } = props;
  const styles = useStyles();
  const { t, formatHours, formatShortDay } = useLocalizer();
  const times = `${entry.start}–${entry.end}`;
  const hours = formatHours(convertToHundredths(getWorkedMinutes(entry)));
  const mode = t(`common.modes.${entry.mode}`);
  const label = [
    formatShortDay(entry.date),
    times,
    formatAssignment(props),
    t('common.hours', { hours }),
    mode,
    entry.description,
  ];

  return (
    <View
      style={[
        styles.segment,
        isToday && styles.today,
        isFirstOfDay && styles.firstSegment,
        isLastOfDay && styles.lastSegment,
        isToday && isFirstOfDay && styles.firstOfToday,
        isToday && isLastOfDay && styles.lastOfToday,
      ]}
    >
      <View style={styles.dateColumn}>
        {isFirstOfDay && (
          <DateLabel date={entry.date} hundredths={props.dayHundredths} isToday={isToday} />
        )}
      </View>
      <Touchable
        onPress={() => props.onPress(entry.id)}
        aria-label={label.filter(Boolean).join(', ')}
        style={[
          styles.entry,
          !isFirstOfDay && styles.followingEntry,
          !isLastOfDay && styles.precedingEntry,
        ]}
      >
        <View style={styles.titleLine}>
          <ColorDot color={project.color} />
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {project.name}
          </Text>
          <Text variant="strong">{hours}</Text>
        </View>
        <Text variant="secondary" numberOfLines={2}>
          {entry.description || props.customer.name}
        </Text>
        <View style={styles.tags}>
          <Tag text={times} />
          {entry.breakMinutes > 0 && (
            <Tag icon="coffee-outline" text={formatDuration(entry.breakMinutes)} />
          )}
          <Tag icon={MODE_ICONS[entry.mode]} text={mode} />
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  segment: {
    flexDirection: 'row',
    paddingLeft: 1,
    paddingRight: spacing.md + 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  firstSegment: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    marginBottom: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  today: {
    paddingLeft: 0,
    paddingRight: spacing.md,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: palette.primary,
  },
  firstOfToday: { borderTopWidth: 2 },
  lastOfToday: { borderBottomWidth: 2 },
  dateColumn: {
    width: 58,
    marginRight: spacing.md,
    alignItems: 'center',
    borderRightWidth: 1,
    borderColor: palette.outlineVariant,
  },
  entry: { flex: 1, gap: 2 },
  followingEntry: { paddingTop: 10, borderTopWidth: 1, borderColor: palette.outlineVariant },
  precedingEntry: { paddingBottom: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
  },
}));
