import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory, FileStore } from '../fileStore';
import { deleteTemporaryFile } from './temporaryFiles';

const PARTIAL_SUFFIX = '.partial';

function createDeviceDirectory(directory: Directory): FileDirectory {
  return {
    async listFileNames() {
      if (!directory.exists) return [];
      return directory
        .list()
        .map((file) => file.name)
        .filter((fileName) => !fileName.endsWith(PARTIAL_SUFFIX));
    },
    readText: (fileName) => new File(directory, fileName).text(),
    async writeFile(fileName, content) {
      directory.create({ intermediates: true, idempotent: true });
      // File.write is not atomic.
      const partialFile = new File(directory, fileName + PARTIAL_SUFFIX);
      const file = new File(directory, fileName);
      try {
        partialFile.write(content);
        await partialFile.move(file, { overwrite: true });
      } catch (error) {
        deleteTemporaryFile(partialFile.uri);
        throw error;
      }
      return file.uri;
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}

export function createDeviceFileStore(): FileStore {
  return {
    cache: createDeviceDirectory(new Directory(Paths.cache, 'files')),
    snapshots: createDeviceDirectory(new Directory(Paths.document, 'snapshots')),
  };
}
