import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePendingSheets } from '@/hooks/usePendingSheets';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import type { TabRoutes } from './routes';
import { useTabPreloading } from './useTabPreloading';

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Track: 'timer-outline',
  Entries: 'format-list-bulleted',
  Timesheets: 'file-document-outline',
  Customers: 'briefcase-outline',
  Settings: 'cog-outline',
};

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  badgeCount: number;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function Tab({ name, isSelected, badgeCount, navigation }: TabProps) {
  const styles = useStyles();
  const { t } = useLocalizer();
  const title = t(`common.tabs.${name}`);
  const label =
    badgeCount > 0 ? `${title}, ${t('timesheets.pendingCount', { count: badgeCount })}` : title;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={TAB_ICONS[name]}
          color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="smallStrong" color="onError" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="smallStrong"
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  useTabPreloading(navigation);
  const pendingCount = usePendingSheets().length;
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          badgeCount={route.name === 'Timesheets' ? pendingCount : 0}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  tab: { flexGrow: 1, minWidth: '17%', alignItems: 'center', paddingVertical: 6, gap: 2 },
  pill: { width: 52, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  selectedPill: { backgroundColor: palette.primaryContainer },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -3,
    left: 30,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
    alignItems: 'center',
    backgroundColor: palette.error,
  },
}));
