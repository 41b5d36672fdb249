import { z } from 'zod';

import type { AppServices } from '@/services/appServices';

const FILE_NAME = 'installation.json';
const INSTALLATION_ID_LENGTH = 12;

const installationSchema = z.object({
  id: z.string(),
  /** The store's revision that the last backup holds. */
  backedUpRevision: z.int().optional(),
});
type Installation = z.infer<typeof installationSchema>;

type InstallationServices = Pick<AppServices, 'fileStore' | 'createId'>;

/**
 * The record is a cache file, because a device backup must not carry the ID to a second phone.
 * If the file is lost, the app takes a new ID, and the earlier backups stay untouched.
 */
export async function loadInstallation(services: InstallationServices): Promise<Installation> {
  try {
    return installationSchema.parse(JSON.parse(await services.fileStore.cache.readText(FILE_NAME)));
  } catch {
    return { id: services.createId().slice(-INSTALLATION_ID_LENGTH) };
  }
}

export async function saveInstallation(services: InstallationServices, installation: Installation) {
  await services.fileStore.cache.writeFile(FILE_NAME, JSON.stringify(installation));
}
