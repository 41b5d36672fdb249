import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface RowProps extends ViewProps {
  /** Pushes the children to both ends, and wraps them if they do not fit. */
  isSpread?: boolean;
  gap?: number;
}

export function Row({ isSpread, gap = spacing.sm, style, ...props }: RowProps) {
  return (
    <View style={[styles.row, isSpread && styles.spread, { columnGap: gap }, style]} {...props} />
  );
}

/** Takes the remaining width of a Row. */
export function Fill({ style, ...props }: ViewProps) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
