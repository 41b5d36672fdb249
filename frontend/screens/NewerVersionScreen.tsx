import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/layouts/Header';
import { ScrollScreen } from '@/components/layouts/Screen';
import { useLocalizer } from '@/hooks/useLocalizer';

export function NewerVersionScreen() {
  const { t } = useLocalizer();
  return (
    <ScrollScreen header={<TabHeader title={t('common.appName')} />}>
      <EmptyState
        icon="update"
        title={t('backup.newerVersion.title')}
        message={t('backup.newerVersion.message')}
      />
    </ScrollScreen>
  );
}
