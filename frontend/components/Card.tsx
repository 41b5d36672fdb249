import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

interface CardProps extends ViewProps {
  /** Leaves out the padding, for content that reaches the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.outlineVariant,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
