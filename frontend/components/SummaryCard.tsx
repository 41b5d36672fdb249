import { useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import type { Figure } from './FigureRow';
import { Row } from './Row';
import { Text } from './Text';

const MIN_LARGE_FIGURE_WIDTH = 375;

/** The tinted card with a screen's two main figures. */
export function SummaryCard({ figures }: { figures: [Figure, Figure] }) {
  const styles = useStyles();
  const variant = useWindowDimensions().width < MIN_LARGE_FIGURE_WIDTH ? 'figure' : 'largeFigure';
  return (
    <Row isSpread style={styles.card}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          style={index > 0 && styles.trailingFigure}
        >
          <Text variant="caption" color="onPrimaryContainer" align={index === 0 ? 'left' : 'right'}>
            {label}
          </Text>
          <Text variant={variant} color="onPrimaryContainer" align={index === 0 ? 'left' : 'right'}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  trailingFigure: { marginLeft: 'auto' },
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.md,
    rowGap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: palette.primaryContainer,
  },
}));
