import { useState } from 'react';

import { shiftMonth } from '@/domain/calendar';
import { useLocalizer } from '@/hooks/useLocalizer';

import { MonthPickerDialog } from '../modals/MonthPickerDialog';
import { PeriodStepper } from './PeriodStepper';

interface MonthSelectorProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthSelector({ month, onChange }: MonthSelectorProps) {
  const { t, formatMonth } = useLocalizer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PeriodStepper
        color="onHeader"
        label={formatMonth(month)}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        onStep={(direction) => onChange(shiftMonth(month, direction))}
        onPressLabel={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthPickerDialog
          month={month}
          onSelect={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
