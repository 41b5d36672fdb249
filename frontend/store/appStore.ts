import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_APP_DATA, type AppData } from '@/models/appData';
import type { AppServices } from '@/services/appServices';

import { commitTables } from './commitTables';
import type { StoredState } from './loadTables';
import { createSerialQueue } from './serialQueue';

/** Returns the next data without mutating the current data. */
export type DataUpdate = (data: AppData) => AppData | Promise<AppData>;

interface AppState {
  /** Always the committed data. */
  data: AppData;
  /** Counts the commits of this installation. Zero until the first one. */
  revision: number;
  /** Resolves once the update is stored. If it rejects, `data` is unchanged. */
  commit: (update: DataUpdate) => Promise<void>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(
  { storage, createId }: Pick<AppServices, 'storage' | 'createId'>,
  initialState?: StoredState,
): AppStore {
  const enqueueTask = createSerialQueue();
  let storedState = initialState;

  return createStore<AppState>((set, get) => ({
    data: initialState?.data ?? EMPTY_APP_DATA,
    revision: initialState?.index.revision ?? 0,
    commit: (update) =>
      enqueueTask(async () => {
        const data = await update(get().data);
        if (data === storedState?.data) return;
        storedState = await commitTables(storage, storedState, data, createId());
        set({ data, revision: storedState.index.revision });
      }),
  }));
}

/** An empty store that rejects every commit, for storage that this release must not overwrite. */
export function createReadOnlyStore(): AppStore {
  return createStore<AppState>(() => ({
    data: EMPTY_APP_DATA,
    revision: 0,
    commit: () => Promise.reject(new Error('The store is read-only, so the commit was rejected')),
  }));
}
