import { View } from 'react-native';

import type { Timesheet } from '@/domain/timesheet';
import { resolveHeaderFields } from '@/export/headerFields';
import type { Localizer } from '@/locales/localizer';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Card } from '../Card';
import { Text } from '../Text';

/** The template's header fields with their values. Renders nothing for the standard layout. */
export function HeaderFieldsCard({
  timesheet,
  localizer,
}: {
  timesheet: Timesheet;
  localizer: Localizer;
}) {
  const styles = useStyles();
  const fields = resolveHeaderFields(timesheet, localizer);
  if (fields.length === 0) return null;
  return (
    <Card style={styles.card}>
      {fields.map(({ label, value }, index) => (
        <View key={index} accessible style={styles.field}>
          <Text variant="caption">{label}</Text>
          {value === '' ? (
            <View style={styles.emptyLine} />
          ) : (
            <Text variant="secondaryStrong">{value}</Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '45%' },
  emptyLine: { height: 20, borderBottomWidth: 1, borderColor: palette.outline },
}));
