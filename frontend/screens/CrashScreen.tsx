import { JsonExportRow } from '@/components/backup/DataRows';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/layouts/Header';
import { ScrollScreen } from '@/components/layouts/Screen';
import { ListCard } from '@/components/lists/ListCard';
import { useLocalizer } from '@/hooks/useLocalizer';

export function CrashScreen({ onReset }: { onReset: () => void }) {
  const { t } = useLocalizer();
  return (
    <ScrollScreen header={<TabHeader title={t('common.appName')} />}>
      <EmptyState
        icon="lifebuoy"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.back')} onPress={onReset} />
      </EmptyState>
      <ListCard>
        <JsonExportRow />
      </ListCard>
    </ScrollScreen>
  );
}
