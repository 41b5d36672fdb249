import { Card } from '@/components/Card';
import { ColorField } from '@/components/forms/ColorField';
import { useModeOptions } from '@/components/forms/ModeField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layouts/FormScreen';
import { Notice } from '@/components/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectForm } from '@/hooks/useProjectForm';
import type { ScreenProps } from '@/navigation/routes';

export function ProjectEditScreen({ route }: ScreenProps<'ProjectEdit'>) {
  const { customerId, projectId } = route.params;
  const { t } = useLocalizer();
  const { form, customer, project, menuActions } = useProjectForm(customerId, projectId);
  const modeOptions = useModeOptions();
  return (
    <FormScreen
      title={t(projectId ? 'customers.editProjectTitle' : 'customers.newProjectTitle')}
      subtitle={customer.name}
      form={form}
      menuActions={menuActions}
    >
      {project?.archived && <Notice icon="archive-outline" message={t('customers.archivedHint')} />}
      <Card>
        <TextField
          {...form.bindField('name')}
          label={t('customers.projectName')}
          autoFocus={!projectId}
        />
        <SelectField
          {...form.bindField('defaultMode')}
          label={t('settings.defaultMode')}
          options={modeOptions}
        />
        <ColorField {...form.bindField('color')} />
      </Card>
    </FormScreen>
  );
}
