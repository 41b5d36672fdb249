import { useEffect, useState } from 'react';

import { getCloudFailure, type CloudFailure } from '@/services/cloudBackup';
import { downloadCloudFile, listCloudFiles, type CloudFile } from '@/store/backup/cloudFiles';
import { loadInstallation } from '@/store/backup/installation';
import { listSnapshots, type Snapshot } from '@/store/backup/snapshots';

import { useCancellableTask } from './useCancellableTask';
import { useDataReplacement } from './useDataReplacement';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useSession';

type CloudListing = { files: CloudFile[]; installationId: string } | { failure: CloudFailure };

/** Lists the iCloud backups and the local snapshots, and restores one. Listing writes nothing. */
export function useRestoreSources(onRestored?: () => void) {
  const services = useServices();
  const { t } = useLocalizer();
  const { replaceFromText, showRefusal } = useDataReplacement();
  const download = useCancellableTask();
  const [cloudListing, setCloudListing] = useState<CloudListing>();
  const [snapshots, setSnapshots] = useState<Snapshot[]>();
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    listSnapshots(services.fileStore).then(setSnapshots, () => setSnapshots([]));
    Promise.all([listCloudFiles(services.cloudBackup), loadInstallation(services)]).then(
      ([files, installation]) => setCloudListing({ files, installationId: installation.id }),
      (error: unknown) => setCloudListing({ failure: getCloudFailure(error) }),
    );
  }, [services, reloadCount]);

  async function restoreFromSource(
    readText: () => Promise<string | undefined>,
    describeError: (error: unknown) => string,
  ) {
    try {
      const text = await readText();
      if (text !== undefined && (await replaceFromText(text))) onRestored?.();
    } catch (error) {
      await showRefusal(describeError(error));
    }
  }

  return {
    cloudListing,
    snapshots,
    isDownloading: download.isRunning,
    cancelDownload: download.cancelTask,
    reload: () => {
      setCloudListing(undefined);
      setReloadCount(reloadCount + 1);
    },
    restoreCloudFile: ({ fileName }: CloudFile) =>
      restoreFromSource(
        () =>
          download.runTask((signal) => downloadCloudFile(services.cloudBackup, fileName, signal)),
        (error) => t(`backup.failures.${getCloudFailure(error)}`),
      ),
    restoreSnapshot: ({ fileName }: Snapshot) =>
      restoreFromSource(
        () => services.fileStore.snapshots.readText(fileName),
        () => t('backup.unreadableFile'),
      ),
  };
}
