import { useState } from 'react';

import { useCurrentMonth } from './useClock';

/** Follows the current month, also across a month's end, until the user selects another one. */
export function useSelectedMonth() {
  const currentMonth = useCurrentMonth();
  const [otherMonth, setOtherMonth] = useState<string>();
  return {
    month: otherMonth ?? currentMonth,
    selectMonth: (month: string) => setOtherMonth(month === currentMonth ? undefined : month),
  };
}
