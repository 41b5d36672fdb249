import { OptionPickerDialog, type Option } from '../modals/OptionPickerDialog';
import type { FieldProps } from './OutlinedField';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value extends string> extends FieldProps<Value> {
  options: Option<Value>[];
  dotColor?: string;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { value, onChange, options, ...fieldProps } = props;
  return (
    <PickerField
      {...fieldProps}
      text={options.find((option) => option.value === value)?.label ?? ''}
      icon="unfold-more-horizontal"
      renderDialog={(closeDialog) => (
        <OptionPickerDialog
          title={props.label}
          value={value}
          options={options}
          onSelect={onChange}
          onDismiss={closeDialog}
        />
      )}
    />
  );
}
