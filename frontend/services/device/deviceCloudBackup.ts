import { File } from 'expo-file-system';
import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';

import { CloudBackupError, type CloudBackup, type CloudFailure } from '../cloudBackup';

const SCOPE = CloudStorageScope.Documents;

const FAILURES_BY_CODE: Record<string, CloudFailure> = {
  // The container has no directory while iCloud Drive is off for this app.
  [CloudStorageErrorCode.DIRECTORY_NOT_FOUND]: 'notSignedIn',
  // The library hides the system's error. Within the app's own container, this means no space.
  [CloudStorageErrorCode.WRITE_ERROR]: 'noSpace',
};

async function runInContainer<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    if (await CloudStorage.isCloudAvailable()) return await operation();
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? String(error.code) : '';
    throw new CloudBackupError(FAILURES_BY_CODE[code] ?? 'unknown', error);
  }
  throw new CloudBackupError('notSignedIn');
}

/** iOS lists a file that is not downloaded as `.name.icloud`. */
function removePlaceholderAffixes(listedName: string): string {
  return listedName.replace(/^\.(.+)\.icloud$/, '$1');
}

export const deviceCloudBackup: CloudBackup = {
  listFileNames: () =>
    runInContainer(async () => {
      // The Documents directory does not exist before the first backup.
      if (!(await CloudStorage.exists('/', SCOPE))) return [];
      return (await CloudStorage.readdir('/', SCOPE)).map(removePlaceholderAffixes);
    }),

  saveFile: (fileName, localUri) =>
    runInContainer(async () => {
      const text = await new File(localUri).text();
      await CloudStorage.mkdir('/', SCOPE);
      // writeFile is atomic. uploadFile deletes the previous backup before it copies the new one.
      await CloudStorage.writeFile(fileName, text, SCOPE);
    }),

  readText: (fileName) =>
    runInContainer(async () => {
      if (await CloudStorage.exists(fileName, SCOPE)) return CloudStorage.readFile(fileName, SCOPE);
      await CloudStorage.triggerSync(fileName, SCOPE);
      return undefined;
    }),

  deleteFile: (fileName) =>
    runInContainer(async () => {
      for (const listedName of [fileName, `.${fileName}.icloud`]) {
        if (await CloudStorage.exists(listedName, SCOPE))
          await CloudStorage.unlink(listedName, SCOPE);
      }
    }),
};
