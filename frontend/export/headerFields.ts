import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';
import type { HeaderFieldBinding } from '@/models/template';

export interface HeaderField {
  label: string;
  /** '' prints an empty line to fill in by hand. */
  value: string;
}

function getBoundValue(
  binding: HeaderFieldBinding | undefined,
  timesheet: Timesheet,
  localizer: Localizer,
): string | undefined {
  switch (binding?.source) {
    case 'freelancerName':
      return timesheet.freelancerName;
    case 'taxId':
      return timesheet.taxId;
    case 'customer':
      return timesheet.customer.name;
    case 'reference':
      return timesheet.customer.reference;
    case 'month':
      return localizer.formatMonth(timesheet.month);
    case 'projects':
      return timesheet.projectNames.join(', ');
    case 'text':
      return binding.text;
    case 'none':
    case undefined:
      return undefined;
  }
}

/** Returns the template's header fields with their values; none without a template. */
export function resolveHeaderFields(timesheet: Timesheet, localizer: Localizer): HeaderField[] {
  const { template } = timesheet;
  if (!template) return [];
  return template.headerFields.map((label, index) => ({
    label,
    value: getBoundValue(template.headerFieldBindings?.[index], timesheet, localizer) ?? '',
  }));
}
