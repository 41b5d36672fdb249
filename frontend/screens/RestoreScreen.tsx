import { RestoreList } from '@/components/backup/RestoreList';
import { StackHeader } from '@/components/layouts/Header';
import { Screen } from '@/components/layouts/Screen';
import { Notice } from '@/components/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { t } = useLocalizer();
  return (
    <Screen header={<StackHeader title={t('backup.restore')} />}>
      <RestoreList
        header={<Notice message={t('backup.list.hint')} />}
        onRestored={() => navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
}
