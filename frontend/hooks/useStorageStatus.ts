import { useStore } from 'zustand';

import type { Session } from '@/store/session';

import { useSession } from './useSession';

/** Recovery ends with the first commit, which only the user's choice makes. */
export function useStorageStatus(): Session['status'] {
  const { status, store } = useSession();
  const hasCommitted = useStore(store, (state) => state.revision > 0);
  return hasCommitted ? 'ready' : status;
}
