import { useState } from 'react';

import { findById, getById } from '@/domain/collections';
import { listCustomerProjects, saveProject } from '@/domain/customers';

import { useCommit } from './useCommit';
import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useRecordActions } from './useRecordActions';
import { useAppData, useServices } from './useSession';
import { checkUniqueName } from './validation';

export function useProjectForm(customerId: string, projectId?: string) {
  const { customers, projects, settings } = useAppData();
  const { createId } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const [id] = useState(() => projectId ?? createId());
  const customer = getById(customers, customerId);
  const project = findById(projects, id);

  const { form, leaveScreen } = useFormScreen({
    initialValues: {
      name: project?.name ?? '',
      color: project?.color ?? customer.color,
      defaultMode: project?.defaultMode ?? settings.defaultMode,
    },
    validate: ({ name }) => ({
      name: checkUniqueName(name, project, listCustomerProjects(projects, customerId), t),
    }),
    save: (values) =>
      commit(
        (data) =>
          saveProject(data, { ...values, id, customerId, archived: project?.archived ?? false }),
        t('customers.projectSaved'),
      ),
  });

  return {
    form,
    customer,
    project,
    menuActions: useRecordActions('project', project, leaveScreen),
  };
}
