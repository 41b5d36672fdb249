import { useState } from 'react';

import type { ExtractTemplateResponse } from '@contracts/templateExtraction';

import { getMonth } from '@/domain/calendar';
import { listCustomerProjects } from '@/domain/customers';
import { findLatestEntry } from '@/domain/recentUse';
import { deleteTemplate, saveTemplate } from '@/domain/templates';
import { getSheetLocalizer } from '@/export/sheetLanguage';
import type { Template } from '@/models/template';

import {
  checkFixedText,
  checkLabel,
  convertToLayout,
  convertToValues,
  createStandardLayout,
  suggestBindings,
  type TemplateValues,
} from './templateValues';
import { useToday } from './useClock';
import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useAppData, useServices } from './useSession';
import { useTimesheet } from './useTimesheets';

/** The `sourceModel` of a template that no model, or an unnamed one, produced. */
const NO_SOURCE_MODEL = '';

/** The customer's latest sheet with entries, or else this month's. */
function useSampleTimesheet(customerId: string) {
  const { projects, timeEntries } = useAppData();
  const today = useToday();
  const [month] = useState(() => {
    const projectIds = listCustomerProjects(projects, customerId).map((project) => project.id);
    return getMonth(findLatestEntry(timeEntries, projectIds)?.date ?? today);
  });
  return useTimesheet({ customerId, month });
}

export function useTemplateForm(customerId: string, extracted?: ExtractTemplateResponse) {
  const { createId, getNow } = useServices();
  const { t, language } = useLocalizer();
  const commit = useCommit();
  const confirm = useConfirm();
  const timesheet = useSampleTimesheet(customerId);
  const sheetLocalizer = getSheetLocalizer(timesheet.customer, language);
  const storedTemplate = timesheet.template;

  const [identity] = useState(() =>
    storedTemplate && !extracted
      ? storedTemplate
      : {
          id: createId(),
          customerId,
          sourceModel: extracted?.sourceModel ?? NO_SOURCE_MODEL,
          createdAt: getNow().toISOString(),
        },
  );
  const buildTemplate = (values: TemplateValues): Template => ({
    ...identity,
    ...convertToLayout(values),
  });

  const { form, leaveScreen } = useFormScreen<TemplateValues>({
    initialValues: convertToValues(
      extracted
        ? suggestBindings(extracted)
        : (storedTemplate ?? createStandardLayout(sheetLocalizer)),
    ),
    hasUnsavedInitialValues: extracted !== undefined,
    validate: ({ columns, headerFields }) => ({
      columns: columns.map(({ label }) => checkLabel(label, t)).find(Boolean),
      headerFields: headerFields
        .map((field) => checkLabel(field.label, t) ?? checkFixedText(field, t))
        .find(Boolean),
    }),
    save: (values) =>
      commit((data) => saveTemplate(data, buildTemplate(values)), t('template.saved')),
  });

  async function requestDelete() {
    const isConfirmed = await confirm({
      title: t('template.delete.title'),
      message: t('template.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await commit((data) => deleteTemplate(data, customerId), t('template.delete.done')))
    ) {
      leaveScreen();
    }
  }

  return {
    form,
    sheetLocalizer,
    previewTimesheet: { ...timesheet, template: buildTemplate(form.values) },
    requestDelete: storedTemplate && requestDelete,
  };
}
