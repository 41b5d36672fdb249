import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDate } from '@/domain/calendar';
import { updateSettings } from '@/domain/settings';
import { serializeDataFile } from '@/export/dataFile';
import type { AppServices } from '@/services/appServices';
import { CloudBackupError, getCloudFailure, type CloudFailure } from '@/services/cloudBackup';

import type { AppStore } from '../appStore';
import { createSerialQueue } from '../serialQueue';
import { getCloudFileName, pruneCloudFiles } from './cloudFiles';
import { loadInstallation, saveInstallation } from './installation';

const STAGING_FILE_NAME = 'backup.json';

interface BackupState {
  isRunning: boolean;
  /** The cause of the last attempt's failure. */
  failure?: CloudFailure;
  /** Resolves with the cause of the failure, or with undefined on success. */
  backUpNow: () => Promise<CloudFailure | undefined>;
  /** Backs up if backup is switched on and the data has changed since the last success. */
  backUpIfChanged: () => Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

type BackupServices = Pick<AppServices, 'fileStore' | 'cloudBackup' | 'createId' | 'getNow'>;

/** A write to the app's own directories fails only when the device is full. */
function reportFullDevice(cause: unknown): never {
  throw new CloudBackupError('noSpace', cause);
}

async function writeBackup(store: AppStore, services: BackupServices): Promise<void> {
  const { fileStore, cloudBackup } = services;
  const installation = await loadInstallation(services);
  await saveInstallation(services, installation).catch(reportFullDevice);

  const { data, revision, commit } = store.getState();
  const now = services.getNow();
  const fileName = getCloudFileName(getLocalDate(now), installation.id);
  const localUri = await fileStore.cache
    .writeFile(STAGING_FILE_NAME, serializeDataFile(data, now))
    .catch(reportFullDevice);
  await cloudBackup.saveFile(fileName, localUri);

  await commit((current) => updateSettings(current, { lastBackupAt: now.toISOString() }));
  // That commit counts as backed up. Any other commit since makes the store's revision higher.
  const backedUpRevision = revision + 1;
  // The backup is complete even if these steps fail. The next backup repeats them.
  await Promise.allSettled([
    saveInstallation(services, { ...installation, backedUpRevision }),
    pruneCloudFiles(cloudBackup, installation.id, fileName),
  ]);
}

export function createBackupStore(store: AppStore, services: BackupServices): BackupStore {
  const enqueueTask = createSerialQueue();

  return createStore<BackupState>((set) => {
    async function runBackup(): Promise<CloudFailure | undefined> {
      set({ isRunning: true });
      const failure = await writeBackup(store, services).then(() => undefined, getCloudFailure);
      set({ isRunning: false, failure });
      return failure;
    }

    return {
      isRunning: false,
      backUpNow: () => enqueueTask(runBackup),
      backUpIfChanged: () =>
        enqueueTask(async () => {
          if (!store.getState().data.settings.backupEnabled) return;
          const { backedUpRevision } = await loadInstallation(services);
          if (store.getState().revision !== backedUpRevision) await runBackup();
        }),
    };
  });
}
