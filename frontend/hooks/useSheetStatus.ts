import { isSkippingStep, resetSheets, setSheetStatus, type MarkedStatus } from '@/domain/status';
import type { MonthSheet } from '@/models/monthSheet';

import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useSession';

export function useSheetStatus(sheet: MonthSheet) {
  const { getNow } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const confirm = useConfirm();

  /** Resolves with true if the move skips no step, or the user confirms that it does. */
  async function confirmMove(status: MarkedStatus): Promise<boolean> {
    if (!isSkippingStep(sheet.status, status)) return true;
    return confirm({
      title: t('timesheets.skip.title'),
      message: t(
        sheet.status === 'recorded' ? 'timesheets.skip.notExported' : 'timesheets.skip.notSigned',
        {
          status: t(`timesheets.status.${status}`),
        },
      ),
      confirmLabel: t('timesheets.skip.confirm'),
    });
  }

  async function markStatus(status: 'signed' | 'submitted') {
    if (!(await confirmMove(status))) return;
    await commit(
      (data) => setSheetStatus(data, sheet, status, getNow()),
      t(`timesheets.marked.${status}`),
    );
  }

  async function resetStatus() {
    const isConfirmed = await confirm({
      title: t('timesheets.reset.title'),
      message: t('timesheets.reset.message'),
      confirmLabel: t('timesheets.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await commit((data) => resetSheets(data, [sheet]), t('timesheets.reset.done'));
  }

  return { confirmMove, markStatus, resetStatus };
}
