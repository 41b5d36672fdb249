import { getById } from '@/domain/collections';
import { formatAssignment, getAssignment } from '@/domain/customers';
import { listAffectedSheets, listOverlappingEntries } from '@/domain/entryChanges';
import type { Localizer } from '@/locales/localizer';
import type { AppData } from '@/models/appData';
import type { MonthSheet } from '@/models/monthSheet';
import type { TimeEntry } from '@/models/timeEntry';

import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useSession } from './useSession';

function describeSheetReset(data: AppData, sheet: MonthSheet, localizer: Localizer): string {
  return localizer.t('entries.warnings.sheetReset', {
    customer: getById(data.customers, sheet.customerId).name,
    month: localizer.formatMonth(sheet.month),
    status: localizer.t(`timesheets.status.${sheet.status}`),
  });
}

/** The questions to ask before entries change. Each resolves with true if the change may go on. */
export function useEntryWarnings() {
  const { store } = useSession();
  const confirm = useConfirm();
  const localizer = useLocalizer();
  const { t } = localizer;

  function listResetWarnings(changedEntries: TimeEntry[]): string[] {
    const { data } = store.getState();
    return listAffectedSheets(data.monthSheets, changedEntries).map((sheet) =>
      describeSheetReset(data, sheet, localizer),
    );
  }

  function listOverlapWarnings(entries: TimeEntry[]): string[] {
    const { data } = store.getState();
    return entries
      .flatMap((entry) => listOverlappingEntries(data.timeEntries, entry))
      .map((other) =>
        t('entries.warnings.overlap', {
          date: localizer.formatDate(other.date),
          times: `${other.start}–${other.end}`,
          project: formatAssignment(getAssignment(data, other.projectId)),
        }),
      );
  }

  async function confirmWarnings(overlaps: string[], resets: string[]): Promise<boolean> {
    if (overlaps.length + resets.length === 0) return true;
    return confirm({
      title: t(
        overlaps.length > 0 ? 'entries.warnings.overlapTitle' : 'entries.warnings.sheetResetTitle',
      ),
      message: [...overlaps, ...resets].join('\n\n'),
      confirmLabel: t('entries.warnings.saveAnyway'),
    });
  }

  /** `replacedEntry` is the stored version of an edited entry, whose month can differ. */
  function confirmSave(entries: TimeEntry[], replacedEntry?: TimeEntry): Promise<boolean> {
    const changedEntries = replacedEntry ? [...entries, replacedEntry] : entries;
    return confirmWarnings(listOverlapWarnings(entries), listResetWarnings(changedEntries));
  }

  /** For a change that leaves the entry's times as they are. */
  function confirmReset(entry: TimeEntry): Promise<boolean> {
    return confirmWarnings([], listResetWarnings([entry]));
  }

  function confirmDelete(entry: TimeEntry): Promise<boolean> {
    return confirm({
      title: t('entries.delete.title'),
      message: [t('entries.delete.message'), ...listResetWarnings([entry])].join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return { confirmSave, confirmReset, confirmDelete };
}
