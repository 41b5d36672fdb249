import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

import { CsvImportRow, JsonImportRow, RestoreRow } from '../backup/DataRows';
import { Icon } from '../Icon';
import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { Row } from '../Row';
import { Text } from '../Text';

export function FirstRunOptions() {
  const { t } = useLocalizer();
  return (
    <>
      <Row style={styles.privacy}>
        <Icon name="shield-check-outline" size={20} color="onSurfaceVariant" />
        <Text variant="secondary" style={styles.privacyText}>
          {t('track.firstRun.privacy')}
        </Text>
      </Row>
      <Section title={t('track.firstRun.existingData')}>
        <ListCard>
          <RestoreRow />
          <JsonImportRow />
          <CsvImportRow />
        </ListCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { justifyContent: 'center' },
  privacyText: { flexShrink: 1 },
});
