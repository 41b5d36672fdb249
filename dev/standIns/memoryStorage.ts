import type { AppData } from '@/models/appData';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { commitTables } from '@/store/commitTables';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Stores `data` as the app's first commit would. */
export async function seedStorage(storage: KeyValueStorage, data: AppData): Promise<void> {
  await commitTables(storage, undefined, data, 'seed');
}
