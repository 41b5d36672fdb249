import { getDataFileName, serializeDataFile } from '@/export/dataFile';

import { useExclusiveAction } from './useExclusiveAction';
import { useSession } from './useSession';
import { useShareFile } from './useShareFile';

/** Shares all data as one JSON file. */
export function useDataExport() {
  const { store, services } = useSession();
  const shareFile = useShareFile();
  return useExclusiveAction(() => {
    const now = services.getNow();
    return shareFile(getDataFileName(now), async () =>
      serializeDataFile(store.getState().data, now),
    );
  });
}
