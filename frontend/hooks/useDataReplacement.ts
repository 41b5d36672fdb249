import { getLocalDate } from '@/domain/calendar';
import { parseDataFile } from '@/import/dataFile';
import { describeDataFileProblem } from '@/import/dataFileProblem';
import type { AppData } from '@/models/appData';
import { precedeWithSnapshot, replaceAllData } from '@/store/backup/importChanges';

import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useSession } from './useSession';

/** The steps that JSON import, iCloud restore and snapshot restore share. */
export function useDataReplacement() {
  const { store, services } = useSession();
  const localizer = useLocalizer();
  const { t } = localizer;
  const commit = useCommit();
  const confirm = useConfirm();

  function describeCounts({ customers, timeEntries }: AppData): string {
    const describeCount = (table: 'customers' | 'entries', count: number) =>
      t(`backup.counts.${table}`, { count, text: localizer.formatInteger(count) });
    return `${describeCount('customers', customers.length)}, ${describeCount('entries', timeEntries.length)}`;
  }

  /** Says why nothing was replaced. */
  async function showRefusal(cause: string): Promise<false> {
    const message = `${cause}\n\n${t('backup.unchanged')}`;
    await confirm({
      title: t('backup.refusedTitle'),
      message,
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
    return false;
  }

  /** Validates an export file, asks, writes a snapshot, and replaces all data in one commit. */
  async function replaceFromText(text: string): Promise<boolean> {
    const result = parseDataFile(text);
    if ('problem' in result) return showRefusal(describeDataFileProblem(result.problem, localizer));

    const isConfirmed = await confirm({
      title: t('backup.replace.title'),
      message: t('backup.replace.message', {
        date: localizer.formatDate(getLocalDate(new Date(result.exportedAt))),
        fileCounts: describeCounts(result.data),
        currentCounts: describeCounts(store.getState().data),
      }),
      confirmLabel: t('backup.replace.confirm'),
      isDestructive: true,
    });
    const update = precedeWithSnapshot(services, (current) => replaceAllData(current, result.data));
    return isConfirmed && commit(update, t('backup.replace.done'));
  }

  return { replaceFromText, showRefusal };
}
