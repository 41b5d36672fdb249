import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { NAMED_CUSTOMER_COLORS } from '@/theme/palette';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function ColorField({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  const { t } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={t('common.color')} style={styles.group}>
      {NAMED_CUSTOMER_COLORS.map((color) => {
        const isSelected = color.hex === value.toUpperCase();
        return (
          <Touchable
            key={color.name}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`common.colors.${color.name}`)}
            onPress={() => onChange(color.hex)}
            style={[styles.ring, isSelected && { borderColor: color.hex }]}
          >
            <View style={[styles.swatch, { backgroundColor: color.hex }]}>
              {isSelected && <Icon name="check" size={20} color="onHeader" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderRadius: MIN_TOUCH_SIZE,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
