import { useMemo } from 'react';

import { createEntry, saveEntry } from '@/domain/entryChanges';
import { checkMonth } from '@/domain/monthCheck';
import type { Timesheet } from '@/domain/timesheet';
import type { TimeEntry } from '@/models/timeEntry';

import { useCurrentMonth } from './useClock';
import { useCommit } from './useCommit';
import { useEntryWarnings } from './useEntryWarnings';
import { useLocalizer } from './useLocalizer';
import { useAppData, useServices } from './useSession';

export function useMonthCheck(timesheet: Timesheet) {
  const data = useAppData();
  const currentMonth = useCurrentMonth();
  const { getNow } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const { confirmReset } = useEntryWarnings();

  async function removeBreak(entry: TimeEntry) {
    if (!(await confirmReset(entry))) return;
    const changedEntry = createEntry(
      data,
      entry.id,
      { ...entry, breakMinutes: 0, breakAuto: false },
      getNow(),
    );
    await commit((current) => saveEntry(current, changedEntry), t('monthCheck.breakRemoved'));
  }

  const findings = useMemo(
    () => checkMonth(data, timesheet, currentMonth),
    [data, timesheet, currentMonth],
  );
  return { findings, removeBreak };
}
