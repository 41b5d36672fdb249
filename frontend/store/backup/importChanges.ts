import type { AppData } from '@/models/appData';
import type { AppServices } from '@/services/appServices';

import type { DataUpdate } from '../appStore';
import { writeSnapshot } from './snapshots';

/** Makes `update` write a snapshot first. If that fails, the update does not happen. */
export function precedeWithSnapshot(
  { fileStore, getNow }: Pick<AppServices, 'fileStore' | 'getNow'>,
  update: (data: AppData) => AppData,
): DataUpdate {
  return async (data) => {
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
