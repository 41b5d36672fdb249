import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createStyleHook } from '@/theme/useTheme';

import { Row } from '../Row';
import { Text } from '../Text';

interface ModeSplitProps {
  remote: number;
  onsite: number;
  color: string;
}

/** A bar divided into remote and on-site hours, with both figures below it. */
export function ModeSplit({ remote, onsite, color }: ModeSplitProps) {
  const styles = useStyles();
  const { t, formatHours } = useLocalizer();
  return (
    <View style={styles.split}>
      <View style={[styles.bar, remote + onsite === 0 && styles.emptyBar]}>
        {remote > 0 && <View style={{ flex: remote, backgroundColor: color }} />}
        {onsite > 0 && <View style={[styles.onsite, { flex: onsite, backgroundColor: color }]} />}
      </View>
      <Row isSpread>
        <Text variant="secondary">{`${t('common.modes.remote')} ${formatHours(remote)}`}</Text>
        <Text variant="secondary">{`${t('common.modes.onsite')} ${formatHours(onsite)}`}</Text>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  split: { gap: 6 },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: 4, overflow: 'hidden' },
  emptyBar: { backgroundColor: palette.surfaceVariant },
  onsite: { opacity: 0.45 },
}));
