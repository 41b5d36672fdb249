import { CloudBackupError, type CloudBackup, type CloudFailure } from '@/services/cloudBackup';
import type { FileDirectory } from '@/services/fileStore';

export interface MemoryCloud extends CloudBackup {
  files: Map<string, string>;
  /** These files are listed but read as not downloaded. */
  pendingDownloads: Set<string>;
}

/** `localDirectory` holds the files that `saveFile` copies. `getFailure` makes every call fail. */
export function createMemoryCloud(
  localDirectory: FileDirectory,
  getFailure: () => CloudFailure | undefined = () => undefined,
  files = new Map<string, string>(),
): MemoryCloud {
  const pendingDownloads = new Set<string>();

  async function runOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const failure = getFailure();
    if (failure) throw new CloudBackupError(failure);
    return operation();
  }

  return {
    files,
    pendingDownloads,
    listFileNames: () => runOperation(() => [...files.keys()]),
    saveFile: (fileName, localUri) =>
      runOperation(async () => {
        const localFileName = localUri.slice(localUri.lastIndexOf('/') + 1);
        files.set(fileName, await localDirectory.readText(localFileName));
      }),
    readText: (fileName) =>
      runOperation(() => (pendingDownloads.has(fileName) ? undefined : files.get(fileName))),
    deleteFile: (fileName) => runOperation(() => void files.delete(fileName)),
  };
}
