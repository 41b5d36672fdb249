import { StyleSheet, View } from 'react-native';

import { AUTOMATIC_BREAK_MINUTES } from '@/domain/breaks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';

import { Chip } from '../Chip';
import { Row } from '../Row';
import { TextField, type TextFieldProps } from './TextField';

const SHORTCUT_MINUTES = [0, 15, 30, 45, 60];

interface BreakFieldProps extends Pick<TextFieldProps, 'value' | 'onChange' | 'error' | 'Input'> {
  /** Whether a blank field means the automatic break. */
  isAutomatic: boolean;
}

export function BreakField({ isAutomatic, ...fieldProps }: BreakFieldProps) {
  const { t } = useLocalizer();
  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={t('entries.fields.break')}
        inputMode="numeric"
        placeholder={
          isAutomatic
            ? t('entries.automaticBreak', { minutes: AUTOMATIC_BREAK_MINUTES })
            : t('entries.noBreak')
        }
      />
      <Row gap={6} style={styles.shortcuts}>
        {SHORTCUT_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={minutes === 0 ? t('entries.noBreakShort') : String(minutes)}
            accessibilityLabel={
              minutes === 0 ? t('entries.noBreak') : t('entries.breakOf', { minutes })
            }
            isSelected={fieldProps.value === String(minutes)}
            onPress={() => fieldProps.onChange(String(minutes))}
            style={styles.shortcut}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  shortcuts: { flexWrap: 'wrap', rowGap: spacing.sm },
  shortcut: { flexGrow: 1, minWidth: 44, paddingHorizontal: spacing.xs },
});
