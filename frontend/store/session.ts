import type { AppServices } from '@/services/appServices';

import { createBackupStore, type BackupStore } from './backup/backupStore';
import { launchStore, type Launch } from './launch';
import { requireConsent } from './consentGuard';

/** What the screens work with from launch until the app quits. */
export interface Session extends Launch {
  /** The only extractor that screens can reach is the one behind the consent check. */
  services: AppServices;
  backupStore: BackupStore;
}

export async function openSession(services: AppServices): Promise<Session> {
  const { status, store } = await launchStore(services);
  return {
    status,
    store,
    services: { ...services, templateExtractor: requireConsent(services.templateExtractor, store) },
    backupStore: createBackupStore(store, services),
  };
}
