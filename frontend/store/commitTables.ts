import { FORMAT_VERSION, type AppData } from '@/models/appData';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { storedDataSchema, type StoredState } from './loadTables';
import { createTableKey, INDEX_KEY, TABLE_NAMES, type StorageIndex } from './storageIndex';

/** A key that stays behind is an orphan, which the next launch removes. */
async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys).catch(() => undefined);
}

async function writeIndex(storage: KeyValueStorage, index: StorageIndex, previous?: StorageIndex) {
  // During recovery an index exists although no state was loaded. A failed restore must keep it.
  const previousText = previous ? JSON.stringify(previous) : await storage.getItem(INDEX_KEY);
  try {
    await storage.setItem(INDEX_KEY, JSON.stringify(index));
  } catch (error) {
    // AsyncStorage keeps a rejected value in memory and would persist it with its next write.
    // Replacing that value works even if the replacement is rejected too.
    const rollback =
      previousText === null
        ? storage.multiRemove([INDEX_KEY])
        : storage.setItem(INDEX_KEY, previousText);
    await rollback.catch(() => undefined);
    throw error;
  }
}

/**
 * Stores `data` copy-on-write: the changed tables under new keys, then the index.
 * Wherever this fails or is interrupted, storage holds all of `previous` or all of `data`.
 */
export async function commitTables(
  storage: KeyValueStorage,
  previous: StoredState | undefined,
  data: AppData,
  commitId: string,
): Promise<StoredState> {
  const changedTables = TABLE_NAMES.filter(
    (name) => !previous || previous.data[name] !== data[name],
  );
  // A table that the next launch rejects would make all data unreadable.
  for (const name of changedTables) storedDataSchema.shape[name].parse(data[name]);

  const newKeys = Object.fromEntries(
    changedTables.map((name) => [name, createTableKey(name, commitId)]),
  );

  try {
    for (const name of changedTables) {
      await storage.setItem(createTableKey(name, commitId), JSON.stringify(data[name]));
    }
  } catch (error) {
    await removeKeys(storage, Object.values(newKeys));
    throw error;
  }

  const index: StorageIndex = {
    version: FORMAT_VERSION,
    revision: (previous?.index.revision ?? 0) + 1,
    // Without a previous index every table has changed, so the record is always complete.
    tableKeys: { ...previous?.index.tableKeys, ...newKeys } as StorageIndex['tableKeys'],
  };
  await writeIndex(storage, index, previous?.index);

  const supersededKeys = changedTables.flatMap((name) => previous?.index.tableKeys[name] ?? []);
  await removeKeys(storage, supersededKeys);
  return { index, data };
}
