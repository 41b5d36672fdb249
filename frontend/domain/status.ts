import type { AppData } from '@/models/appData';
import { DEFAULT_BILLING_TERMS, type BillingTerms, type Customer } from '@/models/customer';
import {
  SHEET_STATUSES,
  type MonthSheet,
  type SheetKey,
  type SheetStatus,
} from '@/models/monthSheet';

import { getById } from './collections';

export type MarkedStatus = Exclude<SheetStatus, 'recorded'>;

const TIMESTAMP_FIELDS = {
  exported: 'exportedAt',
  signed: 'signedAt',
  submitted: 'submittedAt',
} as const;

function isSameSheet(first: SheetKey, second: SheetKey): boolean {
  return first.month === second.month && first.customerId === second.customerId;
}

/** A month without a stored sheet is `recorded`. */
export function getMonthSheet(monthSheets: MonthSheet[], key: SheetKey): MonthSheet {
  const storedSheet = monthSheets.find((sheet) => isSameSheet(sheet, key));
  return storedSheet ?? { customerId: key.customerId, month: key.month, status: 'recorded' };
}

export function saveMonthSheet(data: AppData, sheet: MonthSheet): AppData {
  const otherSheets = data.monthSheets.filter((other) => !isSameSheet(other, sheet));
  return { ...data, monthSheets: [...otherSheets, sheet] };
}

/** A sheet that has left `recorded` keeps the terms that it had then. */
export function getTermsInForce(sheet: MonthSheet, customer: Customer): BillingTerms {
  if (sheet.status !== 'recorded') return sheet.terms ?? DEFAULT_BILLING_TERMS;
  const { roundingMinutes, roundingMode, hoursPerPersonDay } = customer;
  return { roundingMinutes, roundingMode, hoursPerPersonDay };
}

function getStepCount(from: SheetStatus, to: SheetStatus): number {
  return SHEET_STATUSES.indexOf(to) - SHEET_STATUSES.indexOf(from);
}

export function isSkippingStep(from: SheetStatus, to: SheetStatus): boolean {
  return getStepCount(from, to) > 1;
}

export function setSheetStatus(
  data: AppData,
  key: SheetKey,
  status: MarkedStatus,
  now: Date,
): AppData {
  const sheet = getMonthSheet(data.monthSheets, key);
  return saveMonthSheet(data, {
    ...sheet,
    status,
    terms: getTermsInForce(sheet, getById(data.customers, key.customerId)),
    submittedAt: undefined,
    [TIMESTAMP_FIELDS[status]]: now.toISOString(),
  });
}

/** Like `setSheetStatus`, but leaves a sheet that has already reached `status` as it is. */
export function advanceSheetStatus(
  data: AppData,
  key: SheetKey,
  status: MarkedStatus,
  now: Date,
): AppData {
  const isForward = getStepCount(getMonthSheet(data.monthSheets, key).status, status) > 0;
  return isForward ? setSheetStatus(data, key, status, now) : data;
}

/** Returns the sheets to `recorded` and drops their timestamps, terms and signatures. */
export function resetSheets(data: AppData, keys: SheetKey[]): AppData {
  if (keys.length === 0) return data;
  const monthSheets = data.monthSheets.filter(
    (sheet) => !keys.some((key) => isSameSheet(sheet, key)),
  );
  return { ...data, monthSheets };
}
