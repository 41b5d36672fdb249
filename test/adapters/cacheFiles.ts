import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that expo-file-system provides under jest-expo. */
export function createCacheFile(content: string | Uint8Array = 'content'): File {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file;
}
