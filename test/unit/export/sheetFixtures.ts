import type { ColumnKey } from '@contracts/templateExtraction';

import { listMonthDates } from '@/domain/calendar';
import { computeContentHash } from '@/domain/signatures';
import { buildTimesheet, type Timesheet } from '@/domain/timesheet';
import type { Customer } from '@/models/customer';
import type { Template } from '@/models/template';
import type { TimeEntry } from '@/models/timeEntry';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildSettings,
  buildTemplate,
  CUSTOMER_ID,
} from '@test/support/builders';

export const SIGNATURE_PATH = 'M10 200Q150 20 300 120L590 40';

interface SheetOptions {
  month?: string;
  customer?: Partial<Customer>;
  template?: Partial<Template>;
}

/** The month defaults to March 2026, which has 31 days and no nationwide holiday. */
export function buildSheet(
  entries: Partial<TimeEntry>[],
  { month = '2026-03', customer, template }: SheetOptions = {},
): Timesheet {
  const templates = template ? [buildTemplate(template)] : [];
  const data = buildAppData({
    settings: buildSettings({ taxId: '12/345/67890' }),
    customers: [buildCustomer({ ...customer, templateId: templates[0]?.id })],
    timeEntries: entries.map((entry) => buildEntry(entry)),
    templates,
  });
  return buildTimesheet(data, { customerId: CUSTOMER_ID, month });
}

/** Returns one entry for each day of March 2026. */
export function listDailyEntries(overrides: Partial<TimeEntry>): Partial<TimeEntry>[] {
  return listMonthDates('2026-03').map((date) => ({ date, ...overrides }));
}

/** Returns 20 entries on the last day of March, with 100 distinct words in 499 characters each. */
export function listOversizedDayEntries(): (Partial<TimeEntry> & { description: string })[] {
  return Array.from({ length: 20 }, (_, entryIndex) => {
    const hour = String(entryIndex).padStart(2, '0');
    const words = Array.from(
      { length: 100 },
      (_, index) => `w${(1296 + entryIndex * 100 + index).toString(36)}`,
    );
    return {
      date: '2026-03-31',
      start: `${hour}:00`,
      end: `${hour}:30`,
      description: words.join(' '),
    };
  });
}

/** Finds the words of `listOversizedDayEntries` in `text`. */
export function listNumberedWords(text: string): string[] {
  return text.match(/\bw\d\w\w\b/g) ?? [];
}

/** Labels each column with its key in upper case. */
export function buildColumns(...keys: ColumnKey[]): Template['columns'] {
  return keys.map((key) => ({ key, label: key.toUpperCase() }));
}

/** Adds both signatures, drawn for the present content of `timesheet`. */
export function signSheet(timesheet: Timesheet): Timesheet {
  const signature = {
    path: SIGNATURE_PATH,
    signedOn: '2026-04-02',
    contentHash: computeContentHash(timesheet),
  };
  const customerSignature = { ...signature, signerName: 'Jens Petersen' };
  return {
    ...timesheet,
    sheet: { ...timesheet.sheet, freelancerSignature: signature, customerSignature },
  };
}
