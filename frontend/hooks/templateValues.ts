/** Converts between a template and the values of its form, and checks those values. */
import {
  MAX_LABEL_LENGTH,
  type TemplateColumn,
  type TemplateLayout,
} from '@contracts/templateExtraction';

import { suggestBindingSource } from '@/domain/templates';
import { listStandardColumns } from '@/export/sheetColumns';
import type { Localizer } from '@/locales/localizer';
import type { Translate } from '@/locales/translation';
import {
  BINDING_SOURCES,
  MAX_FIXED_TEXT_LENGTH,
  type HeaderFieldBinding,
  type Template,
} from '@/models/template';

import { checkLength, checkRequired } from './validation';

const STANDARD_SOURCES = BINDING_SOURCES.filter((source) => source !== 'none' && source !== 'text');

export interface HeaderFieldValues {
  /** Identifies the field while it is moved or renamed. */
  id: string;
  label: string;
  source: HeaderFieldBinding['source'];
  text: string;
}

export interface TemplateValues {
  columns: TemplateColumn[];
  headerFields: HeaderFieldValues[];
  orientation: TemplateLayout['orientation'];
}

type BoundLayout = TemplateLayout & Pick<Template, 'headerFieldBindings'>;

export function createStandardLayout(localizer: Localizer): BoundLayout {
  return {
    columns: listStandardColumns(localizer),
    headerFields: STANDARD_SOURCES.map((source) =>
      localizer.t(`template.standardFields.${source}`),
    ),
    headerFieldBindings: STANDARD_SOURCES.map((source) => ({ source })),
    orientation: 'portrait',
  };
}

export function suggestBindings(layout: TemplateLayout): BoundLayout {
  const headerFieldBindings = layout.headerFields.map((label) => ({
    source: suggestBindingSource(label),
  }));
  return { ...layout, headerFieldBindings };
}

export function convertToValues({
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

export function convertToLayout({
  columns,
  headerFields,
  orientation,
}: TemplateValues): BoundLayout {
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
