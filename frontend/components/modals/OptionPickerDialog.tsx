import { Picker } from '@react-native-picker/picker';

import { fontFamilies } from '@/theme/fonts';
import { radius } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { PickerDialog, type PickerDialogProps } from './PickerDialog';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export function OptionPickerDialog<Value extends string>({
  options,
  ...dialogProps
}: PickerDialogProps<Value> & { options: Option<Value>[] }) {
  const styles = useStyles();
  return (
    <PickerDialog
      {...dialogProps}
      renderPicker={(draft, setDraft) => (
        <Picker
          selectedValue={draft}
          onValueChange={setDraft}
          accessibilityLabel={dialogProps.title}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map(({ value, label }) => (
            <Picker.Item key={value} value={value} label={label} />
          ))}
        </Picker>
      )}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  picker: {
    borderRadius: radius.button,
    backgroundColor: palette.surfaceVariant,
  },
  item: { fontFamily: fontFamilies.semiBold, fontSize: 17, color: palette.onSurface },
}));
