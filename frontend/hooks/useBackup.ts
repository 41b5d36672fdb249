import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { showErrorToast } from './errorToast';
import { useLocalizer } from './useLocalizer';
import { useSession } from './useSession';
import { useSettings } from './useSettings';

export function useBackup() {
  const backup = useStore(useSession().backupStore);
  const { settings, saveSettings } = useSettings();
  const { t } = useLocalizer();

  async function backUpNow() {
    if (backup.isRunning) return;
    if (await backup.backUpNow()) showErrorToast(t('backup.failed'));
    else toast.success(t('backup.saved'));
  }

  async function setEnabled(backupEnabled: boolean) {
    if ((await saveSettings({ backupEnabled })) && backupEnabled) await backUpNow();
  }

  return {
    isEnabled: settings.backupEnabled,
    lastBackupAt: settings.lastBackupAt,
    isRunning: backup.isRunning,
    failure: backup.failure,
    backUpNow,
    setEnabled,
  };
}
