/** The backup files in the iCloud container: one per installation and day. */
import { dateSchema } from '@/models/fields';
import { CloudBackupError, type CloudBackup } from '@/services/cloudBackup';

const KEPT_BACKUP_COUNT = 30;
const POLL_INTERVAL_MS = 500;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const FILE_NAME_PATTERN = /^Monatsblatt_(\d{4}-\d\d-\d\d)_([0-9a-f]+)\.json$/;

export interface CloudFile {
  fileName: string;
  date: string;
  installationId: string;
}

export function getCloudFileName(date: string, installationId: string): string {
  return `Monatsblatt_${date}_${installationId}.json`;
}

/** Newest first. */
export async function listCloudFiles(cloudBackup: CloudBackup): Promise<CloudFile[]> {
  const fileNames = [...new Set(await cloudBackup.listFileNames())].sort().reverse();
  return fileNames.flatMap((fileName) => {
    const [, date, installationId] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    const isBackup = date && installationId && dateSchema.safeParse(date).success;
    return isBackup ? [{ fileName, date, installationId }] : [];
  });
}

/** Keeps `savedFileName` whatever its date, and never touches another installation's files. */
export async function pruneCloudFiles(
  cloudBackup: CloudBackup,
  installationId: string,
  savedFileName: string,
): Promise<void> {
  const earlierFiles = (await listCloudFiles(cloudBackup)).filter(
    (file) => file.installationId === installationId && file.fileName !== savedFileName,
  );
  for (const file of earlierFiles.slice(KEPT_BACKUP_COUNT - 1)) {
    await cloudBackup.deleteFile(file.fileName);
  }
}

/**
 * Waits until the system has downloaded the file. Returns undefined if `signal` aborts.
 * The timeout and `signal` also end the wait for a `readText` call that never settles.
 */
export async function downloadCloudFile(
  cloudBackup: CloudBackup,
  fileName: string,
  signal: AbortSignal,
): Promise<string | undefined> {
  if (signal.aborted) return undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isWaiting = true;

  async function pollFile(): Promise<string | undefined> {
    while (isWaiting) {
      const text = await cloudBackup.readText(fileName);
      if (text !== undefined) return text;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return undefined;
  }

  const interruption = new Promise<undefined>((resolve, reject) => {
    timeoutId = setTimeout(() => reject(new CloudBackupError('timeout')), DOWNLOAD_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve(undefined), { once: true });
  });
  try {
    return await Promise.race([interruption, pollFile()]);
  } finally {
    isWaiting = false;
    clearTimeout(timeoutId);
  }
}
