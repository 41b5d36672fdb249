import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.circle}>
        <Icon name={icon} size={44} />
      </View>
      <View style={styles.texts}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        {message && (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { paddingTop: spacing.xl },
  circle: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primaryContainer,
  },
  texts: { gap: 6, marginBottom: spacing.xs },
}));
