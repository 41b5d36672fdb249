import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getYear, listYearMonths } from '@/domain/calendar';
import { useCurrentMonth } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Chip } from '../Chip';
import { YearSelector } from '../layouts/YearSelector';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

interface MonthPickerDialogProps {
  month: string;
  onSelect: (month: string) => void;
  onDismiss: () => void;
}

export function MonthPickerDialog({ month, onSelect, onDismiss }: MonthPickerDialogProps) {
  const { t, formatMonth, formatShortMonthName } = useLocalizer();
  const currentMonth = useCurrentMonth();
  const [year, setYear] = useState(getYear(month));

  function selectMonth(selectedMonth: string) {
    onDismiss();
    onSelect(selectedMonth);
  }

  return (
    <Dialog
      title={t('common.chooseMonth')}
      onDismiss={onDismiss}
      actions={
        <DialogButtons
          confirmLabel={t('common.thisMonth')}
          onConfirm={() => selectMonth(currentMonth)}
          onCancel={onDismiss}
        />
      }
    >
      <YearSelector year={year} onChange={setYear} />
      <View style={styles.grid}>
        {listYearMonths(year).map((yearMonth) => (
          <Chip
            key={yearMonth}
            label={formatShortMonthName(yearMonth)}
            accessibilityLabel={formatMonth(yearMonth)}
            isSelected={yearMonth === month}
            onPress={() => selectMonth(yearMonth)}
            style={styles.cell}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '30%', minHeight: MIN_TOUCH_SIZE },
});
