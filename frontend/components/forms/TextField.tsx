import type { ComponentType } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useIsDark, usePalette } from '@/theme/useTheme';

import { FieldMessage, OutlinedField, type FieldProps } from './OutlinedField';

export interface TextFieldProps
  extends
    FieldProps<string>,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'inputMode'
      | 'autoFocus'
      | 'autoCapitalize'
      | 'autoComplete'
      | 'multiline'
      | 'onSubmitEditing'
    > {
  /** A bottom sheet needs its own input to follow the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField(props: TextFieldProps) {
  const { label, value, onChange, error, hint, Input = TextInput, ...inputProps } = props;
  const palette = usePalette();
  const keyboardAppearance = useIsDark() ? 'dark' : 'light';
  return (
    <View>
      <OutlinedField
        label={label}
        hasError={error !== undefined}
        multiline={props.multiline}
        render={(paperProps) => (
          <Input
            {...paperProps}
            {...inputProps}
            value={value}
            onChangeText={onChange}
            aria-label={label}
            placeholderTextColor={palette.onSurfaceVariant}
            keyboardAppearance={keyboardAppearance}
            style={[paperProps.style, props.multiline && styles.multiline]}
          />
        )}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 76, maxHeight: 160, paddingTop: 14, paddingBottom: 10 },
});
