import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { ColorDot } from './ColorDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Follows the label and, unlike it, is never shortened. */
  detail?: string;
  onPress: () => void;
  accessibilityLabel?: string;
  dotColor?: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** With its hit slop, a chip is 44 pt high. */
const HIT_SLOP = { top: 3, bottom: 3 };

const SELECTED_TEXT = { variant: 'secondaryStrong', color: 'onPrimaryContainer' } as const;
const UNSELECTED_TEXT = { variant: 'label', color: 'onSurface' } as const;

export function Chip(props: ChipProps) {
  const { label, detail, onPress, accessibilityLabel, dotColor, isSelected, style } = props;
  const textProps = isSelected ? SELECTED_TEXT : UNSELECTED_TEXT;
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      hitSlop={HIT_SLOP}
      aria-label={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {dotColor && <ColorDot color={dotColor} />}
      <Text {...textProps} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {detail && <Text {...textProps}>{`· ${detail}`}</Text>}
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a parent with the standard padding. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    minHeight: 38,
    maxWidth: 260,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.primaryContainer, borderColor: palette.primaryContainer },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -HIT_SLOP.top },
  scrollerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: HIT_SLOP.top,
  },
}));
