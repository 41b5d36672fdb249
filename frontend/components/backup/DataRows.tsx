/** The rows that move data in and out. Settings, the first run and recovery share them. */
import { useNavigation } from '@react-navigation/native';

import { useDataExport } from '@/hooks/useDataExport';
import { useJsonImport } from '@/hooks/useJsonImport';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ListRow } from '../lists/ListRow';

export function RestoreRow() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <ListRow
      icon="backup-restore"
      title={t('backup.restore')}
      hasChevron
      onPress={() => navigation.navigate('Restore')}
    />
  );
}

export function JsonExportRow() {
  const { t } = useLocalizer();
  const { runAction, isRunning } = useDataExport();
  return (
    <ListRow
      icon="export-variant"
      title={t('backup.exportJson')}
      isBusy={isRunning}
      onPress={runAction}
    />
  );
}

export function JsonImportRow() {
  const { t } = useLocalizer();
  const { runAction, isRunning } = useJsonImport();
  return (
    <ListRow icon="import" title={t('backup.importJson')} isBusy={isRunning} onPress={runAction} />
  );
}

export function CsvImportRow() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <ListRow
      icon="table-arrow-left"
      title={t('csvReview.title')}
      hasChevron
      onPress={() => navigation.navigate('CsvImport')}
    />
  );
}
