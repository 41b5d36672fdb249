import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layouts/FormScreen';
import { Text } from '@/components/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProfileForm } from '@/hooks/useProfileForm';

export function ProfileScreen() {
  const { t } = useLocalizer();
  const form = useProfileForm();
  return (
    <FormScreen title={t('settings.profile.title')} form={form}>
      <Card>
        <TextField
          {...form.bindField('freelancerName')}
          label={t('settings.profile.name')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          {...form.bindField('taxId')}
          label={t('settings.profile.taxId')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
        />
      </Card>
      <Text variant="secondary">{t('settings.profile.printed')}</Text>
    </FormScreen>
  );
}
