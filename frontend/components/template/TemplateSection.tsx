import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { findById } from '@/domain/collections';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';
import { useTemplatePhoto } from '@/hooks/useTemplatePhoto';
import type { Customer } from '@/models/customer';
import { spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../layouts/Section';
import { ListRow } from '../lists/ListRow';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TemplatePhotoDialogs } from './TemplatePhotoDialogs';

export function TemplateSection({ customer }: { customer: Customer }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const isOnline = useIsOnline();
  const template = findById(useAppData().templates, customer.templateId);
  const photo = useTemplatePhoto(customer.id);
  return (
    <Section title={t('template.sectionTitle')}>
      <Card style={styles.card}>
        <ListRow
          icon="table-large"
          title={t(template ? 'template.custom' : 'template.standard')}
          subtitle={
            template
              ? template.columns.map((column) => column.label).join(', ')
              : t('template.adjust')
          }
          hasChevron
          onPress={() => navigation.navigate('TemplateReview', { customerId: customer.id })}
        />
        {photo.hasFailed && <Notice tone="error" message={t('template.failed')} />}
        <Button
          isCompact
          variant="tonal"
          icon="camera-outline"
          label={t('template.photograph')}
          isDisabled={!isOnline}
          onPress={photo.askForSource}
        />
        {!isOnline && (
          <Text variant="secondary" align="center">
            {t('template.needsInternet')}
          </Text>
        )}
      </Card>
      <TemplatePhotoDialogs photo={photo} />
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs, gap: spacing.sm } });
