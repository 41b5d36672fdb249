import { useState } from 'react';

import { JsonImportRow } from '@/components/backup/DataRows';
import { RestoreList } from '@/components/backup/RestoreList';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/layouts/Header';
import { Screen, ScrollScreen } from '@/components/layouts/Screen';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { Notice } from '@/components/Notice';
import { useCommit } from '@/hooks/useCommit';
import { useConfirm } from '@/hooks/useConfirm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useSession';
import { EMPTY_APP_DATA } from '@/models/appData';
import { precedeWithSnapshot } from '@/store/backup/importChanges';

/** A restart comes first: storage that failed once often reads again, and a write would end that. */
export function RecoveryScreen() {
  const { t } = useLocalizer();
  const services = useServices();
  const commit = useCommit();
  const confirm = useConfirm();
  const [hasRestarted, setHasRestarted] = useState(false);
  const header = <TabHeader title={t('backup.recovery.header')} />;

  async function startEmpty() {
    const isConfirmed = await confirm({
      title: t('backup.recovery.startEmptyTitle'),
      message: t('backup.recovery.startEmptyMessage'),
      confirmLabel: t('backup.recovery.startEmptyConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await commit(precedeWithSnapshot(services, () => EMPTY_APP_DATA));
  }

  if (!hasRestarted) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="database-alert-outline"
          title={t('backup.recovery.title')}
          message={t('backup.recovery.restart')}
        >
          <Button
            variant="outlined"
            label={t('backup.recovery.stillFailing')}
            onPress={() => setHasRestarted(true)}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <RestoreList
        header={<Notice message={t('backup.recovery.choose')} />}
        footer={
          <ListCard>
            <JsonImportRow />
            <ListRow
              icon="file-outline"
              tint="error"
              title={t('backup.recovery.startEmpty')}
              onPress={startEmpty}
            />
          </ListCard>
        }
      />
    </Screen>
  );
}
