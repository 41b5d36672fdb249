import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Card } from '../Card';

/** Puts a hairline between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: palette.outlineVariant },
}));
