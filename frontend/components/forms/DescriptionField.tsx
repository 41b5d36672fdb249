import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRecentDescriptions } from '@/domain/recentUse';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';
import { spacing } from '@/theme/tokens';

import { Chip, ChipScroller } from '../Chip';
import { TextField, type TextFieldProps } from './TextField';

interface DescriptionFieldProps extends Pick<
  TextFieldProps,
  'value' | 'onChange' | 'error' | 'Input'
> {
  /** The project whose recent descriptions are suggested while the field is empty. */
  projectId: string;
}

export function DescriptionField({ projectId, ...fieldProps }: DescriptionFieldProps) {
  const { t } = useLocalizer();
  const entries = useAppData().timeEntries;
  const suggestions = useMemo(
    () => listRecentDescriptions(entries, projectId),
    [entries, projectId],
  );
  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={t('entries.fields.description')}
        placeholder={t('entries.descriptionPlaceholder')}
        multiline
      />
      {fieldProps.value === '' && suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => fieldProps.onChange(suggestion)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
