import { BackupSection } from '@/components/backup/BackupSection';
import { CsvImportRow, JsonExportRow, JsonImportRow } from '@/components/backup/DataRows';
import { TabHeader } from '@/components/layouts/Header';
import { ScrollScreen } from '@/components/layouts/Screen';
import { Section } from '@/components/layouts/Section';
import { ListCard } from '@/components/lists/ListCard';
import { AboutSection } from '@/components/settings/AboutSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { ProfileRow } from '@/components/settings/ProfileRow';
import { TrackingSection } from '@/components/settings/TrackingSection';
import { useLocalizer } from '@/hooks/useLocalizer';

export function SettingsScreen() {
  const { t } = useLocalizer();
  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <ProfileRow />
      <TrackingSection />
      <BackupSection />
      <Section title={t('settings.data')}>
        <ListCard>
          <JsonExportRow />
          <JsonImportRow />
          <CsvImportRow />
        </ListCard>
      </Section>
      <PrivacySection />
      <AboutSection />
    </ScrollScreen>
  );
}
