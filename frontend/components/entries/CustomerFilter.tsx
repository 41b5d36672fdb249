import { StyleSheet, View } from 'react-native';

import type { EntryListState } from '@/hooks/useEntryList';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';

import { Chip, ChipScroller } from '../Chip';

export function CustomerFilter({ list }: { list: EntryListState }) {
  const { t, formatHours } = useLocalizer();

  /** The selected chip carries the month's hours, which say nothing about search results. */
  function getChipProps(name: string, customerId: string | undefined, hundredths: number) {
    const isSelected = list.customerId === customerId;
    const hours = t('common.hours', { hours: formatHours(hundredths) });
    return {
      label: name,
      detail: isSelected && !list.isSearching ? hours : undefined,
      isSelected,
      onPress: () => list.selectCustomer(customerId),
    };
  }

  return (
    <View style={styles.filter}>
      {list.filters.length > 0 && (
        <ChipScroller>
          <Chip {...getChipProps(t('entries.allCustomers'), undefined, list.monthHundredths)} />
          {list.filters.map(({ customer, hundredths }) => (
            <Chip
              key={customer.id}
              dotColor={customer.color}
              {...getChipProps(customer.name, customer.id, hundredths)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
