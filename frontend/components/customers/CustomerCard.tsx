import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Customer } from '@/models/customer';
import { spacing } from '@/theme/tokens';

import { Card } from '../Card';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { Fill, Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CustomerCardProps {
  customer: Customer;
  projectNames: string[];
  monthHundredths: number;
  onPress: () => void;
}

export function CustomerCard({
  customer,
  projectNames,
  monthHundredths,
  onPress,
}: CustomerCardProps) {
  const { t, formatHours } = useLocalizer();
  const hours = t('common.hours', { hours: formatHours(monthHundredths) });
  const projects = projectNames.join(', ') || t('track.noProject.title');
  return (
    <Touchable onPress={onPress} aria-label={[customer.name, hours, projects].join(', ')}>
      <Card style={styles.card}>
        <Row>
          <ColorDot color={customer.color} />
          <Fill>
            <Text variant="strong">{customer.name}</Text>
          </Fill>
          <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
        </Row>
        <Row style={styles.details}>
          <Fill>
            <Text variant="secondary" numberOfLines={1}>
              {projects}
            </Text>
          </Fill>
          <Text variant="title" color={monthHundredths > 0 ? 'onSurface' : 'onSurfaceVariant'}>
            {hours}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: spacing.xs },
  details: { paddingLeft: 20, paddingRight: spacing.xs },
});
