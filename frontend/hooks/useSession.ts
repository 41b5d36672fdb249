import { createContext, useContext } from 'react';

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

/** Components get the data from the nearest DataScope, which subscribes to the store. */
export const AppDataContext = createContext<AppData | undefined>(undefined);

export function useAppData(): AppData {
  const data = useContext(AppDataContext);
  if (!data) throw new Error('useAppData was called outside DataScope');
  return data;
}
