import { getTimesheetFileName } from '@/export/fileName';
import { getSheetLocalizer } from '@/export/sheetLanguage';
import type { Customer } from '@/models/customer';
import { buildCustomer, createTestId } from '@test/support/builders';

import { buildSheet } from './sheetFixtures';

function getFileName(
  customer: Customer,
  allCustomers = [customer],
  freelancerName = 'Maria Mustermann',
) {
  const timesheet = { ...buildSheet([]), customer, freelancerName };
  return getTimesheetFileName(timesheet, allCustomers, getSheetLocalizer(customer, 'de'), 'pdf');
}

it('names the title, the month, the customer and the freelancer', () => {
  expect(getFileName(buildCustomer())).toBe(
    'Leistungsnachweis_2026-03_Nordlicht-Energie-GmbH_Maria-Mustermann.pdf',
  );
});

it("uses the customer's sheet language instead of the device language", () => {
  expect(getFileName(buildCustomer({ sheetLanguage: 'en' }))).toMatch(/^Timesheet_2026-03_/);
});

it('keeps only the letters and digits of a name', () => {
  expect(getFileName(buildCustomer({ name: '../A/B: "C" Müller 24 😀' }))).toContain(
    '_A-B-C-Müller-24_',
  );
});

it('is unique for customers whose names give the same text', () => {
  const customers = ['A/B', 'a:b', 'A B (2)', '😀', '🎉'].map((name, index) =>
    buildCustomer({ id: createTestId(index), name }),
  );
  const fileNames = customers.map((customer) => getFileName(customer, customers).toLowerCase());
  expect(new Set(fileNames).size).toBe(customers.length);
});

it('stays within 255 bytes for the longest names', () => {
  const name = '漢'.repeat(80);
  const customer = buildCustomer({ name });
  expect(Buffer.byteLength(getFileName(customer, [customer], name))).toBeLessThanOrEqual(255);
});
