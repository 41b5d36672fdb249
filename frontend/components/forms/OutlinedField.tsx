import { StyleSheet, View } from 'react-native';
import { TextInput as PaperTextInput, type TextInputProps } from 'react-native-paper';

import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

import { Text } from '../Text';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: Pick<FieldProps<unknown>, 'error' | 'hint'>) {
  if (!error && !hint) return null;
  return (
    <Text
      variant="secondary"
      color={error ? 'error' : undefined}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

type OutlinedFieldProps = Pick<TextInputProps, 'label' | 'render' | 'multiline'> & {
  hasError: boolean;
};

/** Paper's outline and label around the content that `render` returns. */
export function OutlinedField({ hasError, ...props }: OutlinedFieldProps) {
  const palette = usePalette();
  return (
    <View>
      <PaperTextInput
        {...props}
        mode="outlined"
        // Any value keeps the label on the outline, which leaves room for a placeholder.
        value=" "
        error={hasError}
        maxFontSizeMultiplier={1.6}
        outlineStyle={styles.outline}
        style={{ backgroundColor: palette.surface }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.input },
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
