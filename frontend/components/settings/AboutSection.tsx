import { useNavigation } from '@react-navigation/native';

import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useSession';

import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

export function AboutSection() {
  const navigation = useNavigation();
  const { t, language } = useLocalizer();
  const { appVersion } = useServices();
  const isUnlocked = useIsUnlocked();
  return (
    <Section title={t('settings.about')}>
      <ListCard>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={t('settings.languageHint', { language: t(`common.languages.${language}`) })}
        />
        <ListRow
          icon="information-outline"
          title={t('settings.version', { version: appVersion })}
          subtitle={isUnlocked ? t('settings.purchased') : undefined}
        />
        <ListRow
          icon="scale-balance"
          title={t('settings.licenses')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
    </Section>
  );
}
