import { File } from 'expo-file-system';

/** Never throws, because a failed cleanup must not change the result of the action. */
export function deleteTemporaryFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // File.delete also throws if the file does not exist.
  }
}

/** Reads a file that a library left in the cache directory, then deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  try {
    return await new File(uri).bytes();
  } finally {
    deleteTemporaryFile(uri);
  }
}
