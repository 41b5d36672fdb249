import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import type { IconName } from '../Icon';
import type { Option } from '../modals/OptionPickerDialog';

interface SegmentedFieldProps<Value extends string> {
  value: Value;
  onChange: (value: Value) => void;
  options: (Option<Value> & { icon?: IconName })[];
}

/** With its hit slop, a segment is 44 pt high. */
const HIT_SLOP = { top: 2, bottom: 2 };

export function SegmentedField<Value extends string>(props: SegmentedFieldProps<Value>) {
  return (
    <SegmentedButtons
      value={props.value}
      onValueChange={props.onChange}
      buttons={props.options.map((option) => ({
        ...option,
        accessibilityLabel: option.label,
        hitSlop: HIT_SLOP,
        labelMaxFontSizeMultiplier: 1.4,
        labelStyle: styles.label,
        style: styles.segment,
      }))}
    />
  );
}

const styles = StyleSheet.create({ segment: { minWidth: 0 }, label: { lineHeight: 24 } });
