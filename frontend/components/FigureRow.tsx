import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  isHighlighted?: boolean;
}

/** A card with captioned figures side by side. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, isHighlighted }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={styles.figure}>
          <Text variant="caption">{label}</Text>
          <Text variant="figure" color={isHighlighted ? 'primary' : 'onSurface'}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.md, gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '28%', alignItems: 'center', gap: 2 },
});
