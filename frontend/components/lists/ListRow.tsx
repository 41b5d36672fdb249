import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '@/theme/tokens';

import { ColorDot } from '../ColorDot';
import { Icon, type IconName } from '../Icon';
import { Fill } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  dotColor?: string;
  leading?: ReactNode;
  /** A short text at the row's end. */
  value?: string;
  trailing?: ReactNode;
  /** Colours the icon and the title. */
  tint?: 'primary' | 'error';
  /** Shortens the title and the subtitle, which otherwise wrap. */
  maxLineCount?: number;
  hasChevron?: boolean;
  isBusy?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  accessibilityLabel?: string;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, dotColor, value, tint, onPress } = props;
  const content = (
    <>
      {props.leading}
      {icon && <Icon name={icon} color={tint} />}
      {dotColor && <ColorDot color={dotColor} />}
      <Fill>
        <Text variant="strong" color={tint} numberOfLines={props.maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={props.maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {value && <Text variant="strong">{value}</Text>}
      {props.trailing}
      {props.isBusy && <ActivityIndicator size={20} />}
      {props.hasChevron && <Icon name="chevron-right" size={22} color="onSurfaceVariant" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable
      role={props.isChecked === undefined ? 'button' : 'radio'}
      aria-checked={props.isChecked}
      onPress={onPress}
      aria-label={label}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
