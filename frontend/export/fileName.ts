import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';
import type { Customer } from '@/models/customer';

/** Two names of this length in UTF-8 keep the whole file name within 255 bytes. */
const MAX_NAME_BYTES = 90;

function getByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Keeps letters and digits, and replaces each run of other characters by a hyphen. */
function sanitizeName(name: string): string {
  const characters = [...name.normalize('NFC').replace(/[^\p{L}\p{N}]+/gu, '-')];
  while (getByteCount(characters.join('')) > MAX_NAME_BYTES) characters.pop();
  return characters.join('').replace(/^-|-$/g, '');
}

/**
 * Numbers customers whose names give the same text, in the order of `allCustomers`.
 * Letter case is ignored, as it is by most file systems.
 */
function getCustomerPart(customer: Customer, allCustomers: Customer[]): string {
  const name = sanitizeName(customer.name);
  const index = allCustomers
    .filter((other) => sanitizeName(other.name).toLowerCase() === name.toLowerCase())
    .findIndex((other) => other.id === customer.id);
  return index > 0 ? `${name}(${index + 1})` : name;
}

/** `Leistungsnachweis_2026-02_Nordlicht-Energie-GmbH_Maria-Mustermann.pdf` */
export function getTimesheetFileName(
  timesheet: Timesheet,
  allCustomers: Customer[],
  localizer: Localizer,
  extension: 'pdf' | 'xlsx',
): string {
  const parts = [
    localizer.t('sheet.title'),
    timesheet.month,
    getCustomerPart(timesheet.customer, allCustomers),
    sanitizeName(timesheet.freelancerName),
  ];
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}
