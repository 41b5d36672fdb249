import type { AppServices } from '@/services/appServices';

import type { AppStore } from '../appStore';
import { createSerialQueue } from '../serialQueue';
import { isDailySnapshotOf, listSnapshots, writeSnapshot } from './snapshots';

/** Returns a function that writes today's snapshot if it is missing or the data has changed. */
export function createDailySnapshotUpdater(
  store: AppStore,
  { fileStore, getNow }: Pick<AppServices, 'fileStore' | 'getNow'>,
): () => Promise<void> {
  const enqueueTask = createSerialQueue();
  let snapshotRevision = store.getState().revision;

  return () =>
    enqueueTask(async () => {
      const now = getNow();
      const snapshots = await listSnapshots(fileStore);
      const { data, revision } = store.getState();
      const hasTodaysSnapshot = snapshots.some((snapshot) => isDailySnapshotOf(snapshot, now));
      if (hasTodaysSnapshot && revision === snapshotRevision) return;
      await writeSnapshot(fileStore, 'daily', data, now);
      snapshotRevision = revision;
    });
}
