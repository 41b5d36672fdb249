import { getById } from '@/domain/collections';
import { describeRowError, describeRowWarning } from '@/import/csv/messages';
import type { CsvImportPlan } from '@/import/csv/planCsvImport';
import type { Localizer } from '@/locales/localizer';
import type { Customer } from '@/models/customer';

import type { ListGroup } from '../lists/GroupedList';

/** Lists everything that the import will do, with what needs attention first. */
export function listReviewGroups(
  plan: CsvImportPlan,
  storedCustomers: Customer[],
  localizer: Localizer,
): ListGroup[] {
  const { t, formatMonth, formatHours, formatDate, formatInteger } = localizer;
  const customers = [...storedCustomers, ...plan.newCustomers];
  const formatLine = (lineNumber: number) => t('csvReview.line', { lineNumber });

  return [
    {
      title: t('csvReview.groups.unreadable'),
      data: plan.unreadableRows.map((row) => ({
        icon: 'alert-circle-outline',
        tint: 'error',
        title: formatLine(row.lineNumber),
        subtitle: describeRowError(row, localizer),
      })),
    },
    {
      title: t('csvReview.groups.resets'),
      data: plan.sheetsToReset.map(({ customerId, month, status }) => ({
        icon: 'alert-outline',
        title: getById(customers, customerId).name,
        subtitle: `${formatMonth(month)} · ${t(`timesheets.status.${status}`)}`,
      })),
    },
    {
      title: t('csvReview.groups.hours'),
      data: plan.summaries.map(({ customer, month, entryCount, importedHours }) => ({
        dotColor: customer.color,
        title: customer.name,
        subtitle: `${formatMonth(month)} · ${t('backup.counts.entries', { count: entryCount, text: formatInteger(entryCount) })}`,
        value: formatHours(importedHours),
      })),
    },
    {
      title: t('csvReview.groups.created'),
      data: [
        ...plan.newCustomers.map(({ name, color }) => ({
          dotColor: color,
          title: name,
          subtitle: t('customers.newTitle'),
        })),
        ...plan.newProjects.map(({ name, color, customerId }) => ({
          dotColor: color,
          title: name,
          subtitle: t('csvReview.projectOf', { customer: getById(customers, customerId).name }),
        })),
      ],
    },
    {
      title: t('csvReview.groups.warnings'),
      data: [
        ...plan.warnings.map((row) => ({
          title: formatLine(row.lineNumber),
          subtitle: describeRowWarning(row, localizer),
        })),
        ...plan.overlaps.map(({ lineNumber, entry, otherEntry }) => ({
          title: formatLine(lineNumber),
          subtitle: t('csvReview.overlap', {
            date: formatDate(entry.date),
            times: `${entry.start}–${entry.end}`,
            otherTimes: `${otherEntry.start}–${otherEntry.end}`,
            customer: getById(customers, otherEntry.customerId).name,
          }),
        })),
      ],
    },
  ];
}
