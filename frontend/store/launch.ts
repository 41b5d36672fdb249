import { getMonthIndex } from '@/domain/entryIndex';
import type { AppServices } from '@/services/appServices';

import { createAppStore, createReadOnlyStore, type AppStore } from './appStore';
import { listSnapshots } from './backup/snapshots';
import { loadTables, removeOrphanedTables } from './loadTables';

export interface Launch {
  /** `needsRecovery` and `newerVersion` come with an empty store that has written nothing. */
  status: 'ready' | 'needsRecovery' | 'newerVersion';
  store: AppStore;
}

type LaunchServices = Pick<AppServices, 'storage' | 'createId' | 'fileStore'>;

/** AsyncStorage silently replaces a corrupt manifest, and then looks like a new installation. */
async function isNewInstallation({ fileStore }: LaunchServices): Promise<boolean> {
  return listSnapshots(fileStore).then(
    (snapshots) => snapshots.length === 0,
    () => false,
  );
}

export async function launchStore(services: LaunchServices): Promise<Launch> {
  const result = await loadTables(services.storage);
  if (result.status === 'loaded') {
    await removeOrphanedTables(services.storage, result.state.index);
    getMonthIndex(result.state.data.timeEntries);
    return { status: 'ready', store: createAppStore(services, result.state) };
  }

  if (result.status === 'newerVersion') {
    return { status: 'newerVersion', store: createReadOnlyStore() };
  }
  const isReady = result.status === 'empty' && (await isNewInstallation(services));
  return { status: isReady ? 'ready' : 'needsRecovery', store: createAppStore(services) };
}
