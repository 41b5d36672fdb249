import { getLocalDate } from '@/domain/calendar';
import { useBackup } from '@/hooks/useBackup';
import { useToday } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { SwitchRow } from '../lists/SwitchRow';
import { Notice } from '../Notice';
import { RestoreRow } from './DataRows';

export function BackupSection() {
  const { t, formatDate, formatTime } = useLocalizer();
  const today = useToday();
  const backup = useBackup();

  function describeLastBackup(): string {
    if (!backup.lastBackupAt) return t('backup.never');
    const instant = new Date(backup.lastBackupAt);
    const date = getLocalDate(instant);
    const time = formatTime(instant);
    return date === today
      ? t('backup.lastToday', { time })
      : t('backup.last', { date: formatDate(date), time });
  }

  return (
    <Section title={t('backup.sectionTitle')}>
      {backup.failure && (
        <Notice
          tone="error"
          message={`${t('backup.failed')} ${t(`backup.failures.${backup.failure}`)}`}
        />
      )}
      <ListCard>
        <SwitchRow
          icon="cloud-check-outline"
          title={t('backup.toggle')}
          subtitle={describeLastBackup()}
          value={backup.isEnabled}
          onChange={backup.setEnabled}
        />
        <ListRow
          icon="cloud-upload-outline"
          title={t('backup.now')}
          isBusy={backup.isRunning}
          onPress={backup.backUpNow}
        />
        <RestoreRow />
      </ListCard>
    </Section>
  );
}
