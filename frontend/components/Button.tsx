import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import type { Palette } from '@/theme/palette';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  text: keyof Palette;
  fill?: keyof Palette;
  border?: keyof Palette;
}

const APPEARANCES = {
  filled: { text: 'onPrimary', fill: 'primary' },
  tonal: { text: 'onPrimaryContainer', fill: 'primaryContainer' },
  outlined: { text: 'primary', border: 'outline' },
  destructive: { text: 'error', border: 'outline' },
  destructiveFilled: { text: 'onError', fill: 'error' },
  text: { text: 'primary' },
} satisfies Record<string, Appearance>;
const DISABLED_APPEARANCE: Appearance = { text: 'onSurfaceVariant', fill: 'surfaceVariant' };

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** Unlike Paper's button it wraps its label, which long German labels and large text need. */
export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, isCompact, isDisabled, isBusy } = props;
  const palette = usePalette();
  const { text, fill, border }: Appearance = isDisabled
    ? DISABLED_APPEARANCE
    : APPEARANCES[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: palette[fill] },
        border && { borderWidth: 1, borderColor: palette[border] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[text]} />
      ) : (
        icon && <Icon name={icon} size={22} color={text} />
      )}
      <Text variant="strong" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Puts buttons side by side, and below each other if a label would not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }) {
  return (
    <View style={styles.row}>
      {children.filter(Boolean).map((button, index) => (
        <View key={index} style={styles.rowItem}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  rowItem: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
