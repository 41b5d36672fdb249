import type { AppData } from '@/models/appData';
import type { AppServices } from '@/services/appServices';

import type { DataUpdate } from '../appStore';
import { preserveLatestDailySnapshot, writeSnapshot } from './snapshots';

/** Makes `update` write a snapshot first. If that fails, the update does not happen. */
export function precedeWithSnapshot(
  { fileStore, getNow }: Pick<AppServices, 'fileStore' | 'getNow'>,
  update: (data: AppData) => AppData,
): DataUpdate {
  return async (data) => {
    // During recovery the store is empty, and the daily snapshot is the newest copy of the data.
    // If that is unreadable too, it must not stand in the way of restoring another one.
    if (data.customers.length === 0)
      await preserveLatestDailySnapshot(fileStore).catch(() => undefined);
    await writeSnapshot(fileStore, 'beforeImport', data, getNow());
    return update(data);
  };
}

/** Returns `imported` with the settings that belong to this device. */
export function replaceAllData(current: AppData, imported: AppData): AppData {
  const { aiConsentAt, backupEnabled, lastBackupAt } = current.settings;
  return {
    ...imported,
    settings: { ...imported.settings, aiConsentAt, backupEnabled, lastBackupAt },
  };
}
