import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppDataContext, useSession } from '@/hooks/useSession';

/** Provides the committed data. With `isDeferred`, a commit renders later and at low priority. */
export function DataScope({ isDeferred, children }: { isDeferred?: boolean; children: ReactNode }) {
  const data = useStore(useSession().store, (state) => state.data);
  const deferredData = useDeferredValue(data);
  return <AppDataContext value={isDeferred ? deferredData : data}>{children}</AppDataContext>;
}

/** The visible screen shows a commit at once. Covered screens catch up without delaying it. */
export function ScreenDataScope({ children }: { children: ReactNode }) {
  return <DataScope isDeferred={!useIsFocused()}>{children}</DataScope>;
}
