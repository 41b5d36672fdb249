import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { SheetStatus } from '@/models/monthSheet';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { STATUS_APPEARANCE } from './statusAppearance';

export function StatusChip({ status }: { status: SheetStatus }) {
  const { t } = useLocalizer();
  const { icon, text, fill } = STATUS_APPEARANCE[status];
  return (
    <Row gap={spacing.xs} style={[styles.chip, { backgroundColor: usePalette()[fill] }]}>
      <Icon name={icon} size={16} color={text} />
      <Text variant="secondaryStrong" color={text} maxFontSizeMultiplier={1.4}>
        {t(`timesheets.status.${status}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.input },
});
