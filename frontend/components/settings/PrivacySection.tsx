import { getLocalDate } from '@/domain/calendar';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';

import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

export function PrivacySection() {
  const { t, formatDate } = useLocalizer();
  const { settings, saveSettings } = useSettings();
  const { aiConsentAt } = settings;
  return (
    <Section title={t('settings.privacy')} footnote={t('settings.privacyStatement')}>
      <ListCard>
        <ListRow
          icon="shield-check-outline"
          title={t('settings.consent.title')}
          subtitle={
            aiConsentAt
              ? t('settings.consent.given', {
                  date: formatDate(getLocalDate(new Date(aiConsentAt))),
                })
              : t('settings.consent.notGiven')
          }
        />
        {aiConsentAt && (
          <ListRow
            icon="shield-off-outline"
            tint="error"
            title={t('settings.consent.revoke')}
            onPress={() => saveSettings({ aiConsentAt: undefined }, t('settings.consent.revoked'))}
          />
        )}
      </ListCard>
    </Section>
  );
}
