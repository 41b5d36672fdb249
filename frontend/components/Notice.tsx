import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { text: 'onPrimaryContainer', fill: 'primaryContainer', icon: 'information-outline' },
  warning: { text: 'warning', fill: 'warningContainer', icon: 'alert-outline' },
  error: { text: 'onErrorContainer', fill: 'errorContainer', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  onPress?: () => void;
}

export function Notice({ message, tone = 'info', icon, onPress }: NoticeProps) {
  const { text, fill, icon: toneIcon } = TONES[tone];
  const style = [styles.notice, { backgroundColor: usePalette()[fill] }];
  const content = (
    <>
      <Icon name={icon ?? toneIcon} size={20} color={text} />
      <Fill>
        <Text variant="label" color={text}>
          {message}
        </Text>
      </Fill>
      {onPress && <Icon name="chevron-right" size={20} color={text} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-label={message} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
    gap: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
  },
});
