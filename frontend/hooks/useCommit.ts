import { useCallback } from 'react';
import { toast } from 'sonner-native';

import type { DataUpdate } from '@/store/appStore';

import { showErrorToast } from './errorToast';
import { useLocalizer } from './useLocalizer';
import { useSession } from './useSession';

/**
 * Returns a function that commits an update and reports whether it was stored.
 * A failure shows an error. A success is confirmed only if `successMessage` is given.
 */
export function useCommit() {
  const { store, services } = useSession();
  const { t } = useLocalizer();
  return useCallback(
    async (update: DataUpdate, successMessage?: string): Promise<boolean> => {
      try {
        await store.getState().commit(update);
      } catch {
        showErrorToast(t('common.saveFailed'));
        return false;
      }
      if (successMessage) {
        services.haptics.playSuccess();
        toast.success(successMessage);
      }
      return true;
    },
    [store, services, t],
  );
}
