import type { FileDirectory } from '@/services/fileStore';

export interface MemoryDirectory extends FileDirectory {
  files: Map<string, string | Uint8Array>;
}

const URI_PREFIX = 'memory://files/';

export function createMemoryDirectory(): MemoryDirectory {
  const files: MemoryDirectory['files'] = new Map();
  return {
    files,
    listFileNames: async () => [...files.keys()],
    async readText(fileName) {
      const content = files.get(fileName);
      if (typeof content !== 'string') throw new Error(`No text file is named ${fileName}`);
      return content;
    },
    async writeFile(fileName, content) {
      files.set(fileName, content);
      return URI_PREFIX + fileName;
    },
    deleteFile: async (fileName) => void files.delete(fileName),
  };
}

export function createMemoryFileStore() {
  return { cache: createMemoryDirectory(), snapshots: createMemoryDirectory() };
}
