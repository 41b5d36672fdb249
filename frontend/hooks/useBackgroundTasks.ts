import { useEffect } from 'react';
import { AppState } from 'react-native';

import { createDailySnapshotUpdater } from '@/store/backup/dailySnapshot';

import { useSession } from './useSession';

/** Keeps the first snapshot of the day out of the launch. */
const LAUNCH_SNAPSHOT_DELAY_MS = 5000;

/** Writes the daily snapshot and the automatic backup when the app goes to the background. */
export function useBackgroundTasks(): void {
  const { store, services, backupStore } = useSession();

  useEffect(() => {
    const updateDailySnapshot = createDailySnapshotUpdater(store, services);
    // A snapshot is a second copy. If it fails, the data is intact and the next attempt follows.
    const tryDailySnapshot = () => void updateDailySnapshot().catch(() => undefined);

    const timeoutId = setTimeout(tryDailySnapshot, LAUNCH_SNAPSHOT_DELAY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return;
      tryDailySnapshot();
      void backupStore.getState().backUpIfChanged();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [store, services, backupStore]);
}
