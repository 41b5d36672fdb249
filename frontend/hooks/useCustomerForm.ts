import { useState } from 'react';

import { findById } from '@/domain/collections';
import { addCustomer, editCustomer, pickUnusedColor } from '@/domain/customers';
import { selectProject } from '@/domain/timer';
import type { AppData } from '@/models/appData';
import { DEFAULT_BILLING_TERMS, MAX_REFERENCE_LENGTH } from '@/models/customer';
import { MAX_NAME_LENGTH } from '@/models/fields';
import { CUSTOMER_COLORS } from '@/theme/palette';

import { useCommit } from './useCommit';
import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useRecordActions } from './useRecordActions';
import { useAppData, useServices } from './useSession';
import { checkLength, checkUniqueName } from './validation';

export function useCustomerForm(customerId?: string) {
  const { customers } = useAppData();
  const { createId, getNow } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const [newId] = useState(createId);
  const customer = findById(customers, customerId);

  const initialValues = {
    name: customer?.name ?? '',
    reference: customer?.reference ?? '',
    color: customer?.color ?? pickUnusedColor(CUSTOMER_COLORS, customers),
    projectName: '',
  };

  function applyValues(
    data: AppData,
    { name, reference, color, projectName }: typeof initialValues,
  ) {
    const fields = { name, color, reference: reference.trim() || undefined };
    if (customerId) return editCustomer(data, customerId, fields);

    const firstProject = {
      id: createId(),
      name: projectName.trim() || t('customers.defaultProjectName'),
    };
    const createdAt = getNow().toISOString();
    const newCustomer = {
      ...DEFAULT_BILLING_TERMS,
      ...fields,
      id: newId,
      archived: false,
      createdAt,
    };
    const nextData = addCustomer(data, newCustomer, firstProject);
    return data.runningTimer ? nextData : selectProject(nextData, firstProject.id);
  }

  const { form, leaveScreen } = useFormScreen({
    initialValues,
    validate: (values) => ({
      name: checkUniqueName(values.name, findById(customers, customerId ?? newId), customers, t),
      reference: checkLength(values.reference, MAX_REFERENCE_LENGTH, t),
      projectName: checkLength(values.projectName, MAX_NAME_LENGTH, t),
    }),
    save: (values) => commit((data) => applyValues(data, values), t('customers.saved')),
  });

  return { form, customer, menuActions: useRecordActions('customer', customer, leaveScreen) };
}
