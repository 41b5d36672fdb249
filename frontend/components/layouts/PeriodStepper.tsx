import { StyleSheet } from 'react-native';

import type { Palette } from '@/theme/palette';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HEADER_FONT_SCALE } from './Header';

interface PeriodStepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  onPressLabel?: () => void;
  color?: keyof Palette;
}

/** A month or year between two arrows. */
export function PeriodStepper(props: PeriodStepperProps) {
  const { label, previousLabel, nextLabel, onStep, onPressLabel, color = 'onSurface' } = props;
  const text = (
    <Text variant="title" color={color} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
      {label}
    </Text>
  );
  return (
    <Row style={styles.row}>
      <IconButton
        icon="chevron-left"
        color={color}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      {onPressLabel ? (
        <Touchable onPress={onPressLabel} aria-label={label} style={styles.label}>
          {text}
        </Touchable>
      ) : (
        text
      )}
      <IconButton icon="chevron-right" color={color} label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  label: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
