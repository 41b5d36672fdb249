import type { ReactElement } from 'react';

import { getLocalDate } from '@/domain/calendar';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRestoreSources } from '@/hooks/useRestoreSources';

import { GroupedList } from '../lists/GroupedList';
import type { ListRowProps } from '../lists/ListRow';
import { ProgressDialog } from '../modals/ProgressDialog';

interface RestoreListProps {
  header: ReactElement;
  footer?: ReactElement;
  onRestored?: () => void;
}

/** The local snapshots and the iCloud backups, each by date. */
export function RestoreList({ header, footer, onRestored }: RestoreListProps) {
  const { t, formatShortDay, formatTime } = useLocalizer();
  const sources = useRestoreSources(onRestored);
  const { cloudListing, snapshots, reload } = sources;

  function listCloudRows(): ListRowProps[] {
    if (!cloudListing)
      return [{ icon: 'cloud-search-outline', title: t('backup.list.loading'), isBusy: true }];
    const retryRow = {
      icon: 'refresh',
      tint: 'primary',
      title: t('backup.list.reload'),
      onPress: reload,
    } as const;
    if ('failure' in cloudListing) {
      const subtitle = t(`backup.failures.${cloudListing.failure}`);
      return [
        { icon: 'cloud-off-outline', title: t('backup.list.unavailable'), subtitle },
        retryRow,
      ];
    }
    if (cloudListing.files.length === 0) {
      return [
        {
          icon: 'cloud-outline',
          title: t('backup.list.noBackups'),
          subtitle: t('backup.list.noBackupsHint'),
        },
        retryRow,
      ];
    }
    return cloudListing.files.map((file) => ({
      icon: 'cloud-download-outline',
      title: formatShortDay(file.date),
      subtitle:
        file.installationId === cloudListing.installationId
          ? t('backup.list.thisInstallation')
          : t('backup.list.otherInstallation', { id: file.installationId.slice(-4) }),
      hasChevron: true,
      onPress: () => sources.restoreCloudFile(file),
    }));
  }

  function listSnapshotRows(): ListRowProps[] {
    if (snapshots?.length === 0) {
      return [
        {
          icon: 'cellphone',
          title: t('backup.list.noSnapshots'),
          subtitle: t('backup.list.noSnapshotsHint'),
        },
      ];
    }
    return (snapshots ?? []).map((snapshot) => ({
      icon: 'history',
      title: `${formatShortDay(getLocalDate(snapshot.createdAt))}, ${formatTime(snapshot.createdAt)}`,
      subtitle: t(`backup.list.kinds.${snapshot.kind}`),
      hasChevron: true,
      onPress: () => sources.restoreSnapshot(snapshot),
    }));
  }

  return (
    <>
      <GroupedList
        header={header}
        footer={footer}
        groups={[
          { title: t('backup.list.device'), data: listSnapshotRows() },
          { title: t('backup.list.cloud'), data: listCloudRows() },
        ]}
      />
      {sources.isDownloading && (
        <ProgressDialog
          title={t('backup.download.title')}
          message={t('backup.download.message')}
          onCancel={sources.cancelDownload}
        />
      )}
    </>
  );
}
