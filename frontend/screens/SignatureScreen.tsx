import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layouts/FormScreen';
import { ListCard } from '@/components/lists/ListCard';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { Text } from '@/components/Text';
import { SignaturePad } from '@/components/timesheets/SignaturePad';
import { TotalsCard } from '@/components/timesheets/TotalsCard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSignatureForm } from '@/hooks/useSignatureForm';
import { useTimesheet } from '@/hooks/useTimesheets';
import type { ScreenProps } from '@/navigation/routes';

export function SignatureScreen({ route }: ScreenProps<'Signature'>) {
  const { signer, month } = route.params;
  const { t, formatMonth } = useLocalizer();
  const timesheet = useTimesheet(route.params);
  const form = useSignatureForm(timesheet, signer);
  const title = t(`signing.signatureOf.${signer}`);
  return (
    <FormScreen
      title={title}
      subtitle={`${formatMonth(month)} · ${timesheet.customer.name}`}
      form={form}
      submitLabel={t('signing.apply')}
    >
      <TotalsCard totals={timesheet.totals} />
      <Text>{t('sheet.confirmation')}</Text>
      {signer === 'customer' && (
        <Card>
          <TextField
            {...form.bindField('signerName')}
            label={t('signing.signerName')}
            autoCapitalize="words"
          />
        </Card>
      )}
      <SignaturePad
        {...form.bindField('path')}
        label={t('signing.pad')}
        hint={t('signing.padHint')}
      />
      {form.values.path !== '' && (
        <Button
          isCompact
          variant="text"
          icon="eraser"
          label={t('signing.clear')}
          onPress={() => form.setValue('path', '')}
        />
      )}
      {signer === 'freelancer' && (
        <ListCard>
          <SwitchRow
            {...form.bindField('isKept')}
            icon="content-save-outline"
            title={t('signing.keep')}
            subtitle={t('signing.keepHint')}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
