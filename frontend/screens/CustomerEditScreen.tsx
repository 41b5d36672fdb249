import { Card } from '@/components/Card';
import { ProjectSection } from '@/components/customers/ProjectSection';
import { TermsSection } from '@/components/customers/TermsSection';
import { ColorField } from '@/components/forms/ColorField';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layouts/FormScreen';
import { Notice } from '@/components/Notice';
import { TemplateSection } from '@/components/template/TemplateSection';
import { useCustomerForm } from '@/hooks/useCustomerForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

export function CustomerEditScreen({ route }: ScreenProps<'CustomerEdit'>) {
  const { t } = useLocalizer();
  const { form, customer, menuActions } = useCustomerForm(route.params.customerId);
  const isNew = route.params.customerId === undefined;
  return (
    <FormScreen
      title={t(isNew ? 'customers.newTitle' : 'customers.editTitle')}
      form={form}
      menuActions={menuActions}
    >
      {customer?.archived && (
        <Notice icon="archive-outline" message={t('customers.archivedHint')} />
      )}
      <Card>
        <TextField
          {...form.bindField('name')}
          label={t('customers.name')}
          autoFocus={isNew}
          autoCapitalize="words"
        />
        <TextField
          {...form.bindField('reference')}
          label={t('customers.reference')}
          placeholder={t('customers.referencePlaceholder')}
        />
        {isNew && (
          <TextField
            {...form.bindField('projectName')}
            label={t('customers.firstProject')}
            placeholder={t('customers.defaultProjectName')}
          />
        )}
        <ColorField {...form.bindField('color')} />
      </Card>
      {customer && (
        <>
          <ProjectSection customerId={customer.id} />
          <TemplateSection customer={customer} />
          <TermsSection customer={customer} />
        </>
      )}
    </FormScreen>
  );
}
