import { z } from 'zod';

import { appDataSchema, FORMAT_VERSION, type AppData } from '@/models/appData';
import type { TimeEntry } from '@/models/timeEntry';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import {
  INDEX_KEY,
  isTableKey,
  storageIndexSchema,
  TABLE_NAMES,
  type StorageIndex,
} from './storageIndex';

export interface StoredState {
  index: StorageIndex;
  data: AppData;
}

export type LoadResult =
  { status: 'loaded'; state: StoredState } | { status: 'empty' | 'unreadable' | 'newerVersion' };

const newerIndexSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

/** Entries were validated when they were saved. Repeating that would cost 15 times their parse. */
export const storedDataSchema = appDataSchema.extend({
  timeEntries: z.custom<TimeEntry[]>(Array.isArray),
});

async function readTables(storage: KeyValueStorage, index: StorageIndex): Promise<AppData> {
  const tables = await Promise.all(
    TABLE_NAMES.map(async (tableName) => {
      const key = index.tableKeys[tableName];
      const text = await storage.getItem(key);
      if (text === null) throw new Error(`Table ${tableName} is missing at key ${key}`);
      return [tableName, JSON.parse(text)];
    }),
  );
  return storedDataSchema.parse(Object.fromEntries(tables));
}

/** Reads the committed state. It never writes and never falls back to defaults. */
export async function loadTables(storage: KeyValueStorage): Promise<LoadResult> {
  try {
    const indexText = await storage.getItem(INDEX_KEY);
    if (indexText === null) return { status: 'empty' };
    const storedIndex: unknown = JSON.parse(indexText);
    if (newerIndexSchema.safeParse(storedIndex).success) return { status: 'newerVersion' };
    const index = storageIndexSchema.parse(storedIndex);
    return { status: 'loaded', state: { index, data: await readTables(storage, index) } };
  } catch {
    return { status: 'unreadable' };
  }
}

/** Removes the tables of interrupted commits. It must finish before the next commit starts. */
export async function removeOrphanedTables(storage: KeyValueStorage, index: StorageIndex) {
  try {
    const currentKeys = Object.values(index.tableKeys);
    const orphanedKeys = (await storage.getAllKeys()).filter(
      (key) => isTableKey(key) && !currentKeys.includes(key),
    );
    if (orphanedKeys.length > 0) await storage.multiRemove(orphanedKeys);
  } catch {
    // Orphans only take up space. The next launch tries again.
  }
}
