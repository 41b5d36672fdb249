import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppData } from '@/models/appData';
import type { AppServices } from '@/services/appServices';
import type { Session } from '@/store/session';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useServices(): AppServices {
  return useSession().services;
}

/** Re-renders after every commit. */
export function useAppData(): AppData {
  return useStore(useSession().store, (state) => state.data);
}

/** Re-renders only after a commit that changes the table. */
export function useTable<Name extends keyof AppData>(tableName: Name): AppData[Name] {
  return useStore(useSession().store, (state) => state.data[tableName]);
}
