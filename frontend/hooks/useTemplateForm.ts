import { useState } from 'react';

import {
  MAX_LABEL_LENGTH,
  type ExtractTemplateResponse,
  type TemplateColumn,
  type TemplateLayout,
} from '@contracts/templateExtraction';

import { getMonth } from '@/domain/calendar';
import { findLatestEntry } from '@/domain/recentUse';
import { deleteTemplate, saveTemplate, suggestBindingSource } from '@/domain/templates';
import { listStandardColumns } from '@/export/sheetColumns';
import { getSheetLocalizer } from '@/export/sheetLanguage';
import { listCustomerProjects } from '@/domain/customers';
import type { Localizer } from '@/locales/localizer';
import type { Translate } from '@/locales/translation';
import { MAX_FIXED_TEXT_LENGTH, type HeaderFieldBinding, type Template } from '@/models/template';

import { useToday } from './useClock';
import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useAppData, useServices } from './useSession';
import { useTimesheet } from './useTimesheets';
import { checkLength, checkRequired } from './validation';

const STANDARD_SOURCES = [
  'freelancerName',
  'taxId',
  'customer',
  'reference',
  'month',
  'projects',
] as const;
/** The `sourceModel` of a template that no model, or an unnamed one, produced. */
const NO_SOURCE_MODEL = '';

export interface HeaderFieldValues {
  /** Identifies the field while it is moved or renamed. */
  id: string;
  label: string;
  source: HeaderFieldBinding['source'];
  text: string;
}

interface TemplateValues {
  columns: TemplateColumn[];
  headerFields: HeaderFieldValues[];
  orientation: TemplateLayout['orientation'];
}

type BoundLayout = TemplateLayout & Pick<Template, 'headerFieldBindings'>;

function createStandardLayout(localizer: Localizer): BoundLayout {
  return {
    columns: listStandardColumns(localizer),
    headerFields: STANDARD_SOURCES.map((source) =>
      localizer.t(`template.standardFields.${source}`),
    ),
    headerFieldBindings: STANDARD_SOURCES.map((source) => ({ source })),
    orientation: 'portrait',
  };
}

function suggestBindings(layout: TemplateLayout): BoundLayout {
  const headerFieldBindings = layout.headerFields.map((label) => ({
    source: suggestBindingSource(label),
  }));
  return { ...layout, headerFieldBindings };
}

function convertToValues({
  columns,
  headerFields,
  headerFieldBindings,
  orientation,
}: BoundLayout): TemplateValues {
  return {
    columns,
    orientation,
    headerFields: headerFields.map((label, index) => ({
      id: String(index),
      label,
      source: headerFieldBindings?.[index]?.source ?? 'none',
      text: headerFieldBindings?.[index]?.text ?? '',
    })),
  };
}

function convertToLayout({ columns, headerFields, orientation }: TemplateValues): BoundLayout {
  return {
    columns,
    orientation,
    headerFields: headerFields.map((field) => field.label),
    headerFieldBindings: headerFields.map(({ source, text }) =>
      source === 'text' ? { source, text: text.trim() } : { source },
    ),
  };
}

export function checkLabel(label: string, t: Translate): string | undefined {
  return checkRequired(label, MAX_LABEL_LENGTH, t);
}

export function checkFixedText(
  { source, text }: HeaderFieldValues,
  t: Translate,
): string | undefined {
  return source === 'text' ? checkLength(text, MAX_FIXED_TEXT_LENGTH, t) : undefined;
}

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

  async function remove() {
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
    remove: storedTemplate && remove,
  };
}
