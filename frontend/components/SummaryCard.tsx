import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import type { Figure } from './FigureRow';
import { Row } from './Row';
import { Text } from './Text';

/** The tinted card with a screen's two main figures. */
export function SummaryCard({ figures }: { figures: [Figure, Figure] }) {
  const styles = useStyles();
  return (
    <Row isSpread style={styles.card}>
      {figures.map(({ label, value }, index) => (
        <View key={label} accessible aria-label={`${label} ${value}`}>
          <Text variant="caption" color="onPrimaryContainer" align={index === 0 ? 'left' : 'right'}>
            {label}
          </Text>
          <Text
            variant="largeFigure"
            color="onPrimaryContainer"
            align={index === 0 ? 'left' : 'right'}
          >
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.md,
    rowGap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: palette.primaryContainer,
  },
}));
