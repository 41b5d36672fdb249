import type { AppData } from '@/models/appData';
import type { BillingTerms, Customer } from '@/models/customer';
import type { WorkMode } from '@/models/fields';
import type { MonthSheet, SheetKey } from '@/models/monthSheet';
import type { Template } from '@/models/template';
import type { TimeEntry } from '@/models/timeEntry';

import { getYear, isWeekend, listMonthDates } from './calendar';
import { findById, getById, groupBy, sortByName, sumBy } from './collections';
import { listMonthEntries } from './entryIndex';
import { compareByStart, getWorkedMinutes } from './entryTimes';
import { getHolidayMap, type HolidayId } from './holidays';
import { convertToHundredths, convertToPersonDays, roundMinutes } from './hours';
import { getMonthSheet, getTermsInForce } from './status';

/** One day's printed figures. Hours are hundredths; a mode without entries is undefined. */
export interface DayWork {
  start: string;
  end: string;
  breakMinutes: number;
  remote?: number;
  onsite?: number;
  total: number;
  description: string;
}

export interface TimesheetRow {
  date: string;
  isWeekend: boolean;
  holiday?: HolidayId;
  /** In order of their start. */
  entries: TimeEntry[];
  /** Undefined on a day without entries. */
  work?: DayWork;
}

/** Sums of the printed cells. Hours and person-days are hundredths. */
export interface TimesheetTotals {
  breakMinutes: number;
  remote: number;
  onsite: number;
  total: number;
  workDayCount: number;
  personDays?: number;
}

export interface Timesheet {
  month: string;
  customer: Customer;
  freelancerName: string;
  taxId?: string;
  projectNames: string[];
  template?: Template;
  /** The stored status. Read signatures through `getPrintableSignatures`. */
  sheet: MonthSheet;
  terms: BillingTerms;
  rows: TimesheetRow[];
  totals: TimesheetTotals;
  /** True if rounding each day to two decimals makes a total differ from the summed minutes. */
  hasRoundingDifference: boolean;
}

export type TimesheetSource = Omit<AppData, 'runningTimer'>;

interface BilledDay {
  work: DayWork;
  remoteMinutes: number;
  onsiteMinutes: number;
}

function getBilledMinutes(entries: TimeEntry[], mode: WorkMode, terms: BillingTerms) {
  const modeEntries = entries.filter((entry) => entry.mode === mode);
  if (modeEntries.length === 0) return undefined;
  return roundMinutes(sumBy(modeEntries, getWorkedMinutes), terms);
}

function describeDay(entries: TimeEntry[]): string {
  if (entries.length === 1) return entries[0]?.description ?? '';
  return entries
    .map(({ start, end, description }) => `${start}–${end} ${description ?? ''}`.trimEnd())
    .join('; ');
}

function buildBilledDay(entries: TimeEntry[], terms: BillingTerms): BilledDay | undefined {
  const [firstEntry] = entries;
  if (!firstEntry) return undefined;
  const remoteMinutes = getBilledMinutes(entries, 'remote', terms);
  const onsiteMinutes = getBilledMinutes(entries, 'onsite', terms);
  const remote = remoteMinutes === undefined ? undefined : convertToHundredths(remoteMinutes);
  const onsite = onsiteMinutes === undefined ? undefined : convertToHundredths(onsiteMinutes);
  return {
    remoteMinutes: remoteMinutes ?? 0,
    onsiteMinutes: onsiteMinutes ?? 0,
    work: {
      start: firstEntry.start,
      end: entries.reduce((latest, { end }) => (end > latest ? end : latest), firstEntry.end),
      breakMinutes: sumBy(entries, (entry) => entry.breakMinutes),
      remote,
      onsite,
      total: (remote ?? 0) + (onsite ?? 0),
      description: describeDay(entries),
    },
  };
}

function sumTotals(days: BilledDay[], { hoursPerPersonDay }: BillingTerms): TimesheetTotals {
  const total = sumBy(days, ({ work }) => work.total);
  return {
    breakMinutes: sumBy(days, ({ work }) => work.breakMinutes),
    remote: sumBy(days, ({ work }) => work.remote ?? 0),
    onsite: sumBy(days, ({ work }) => work.onsite ?? 0),
    total,
    workDayCount: days.length,
    personDays: hoursPerPersonDay && convertToPersonDays(total, hoursPerPersonDay),
  };
}

function hasRoundingDifference(days: BilledDay[], totals: TimesheetTotals): boolean {
  const remoteMinutes = sumBy(days, (day) => day.remoteMinutes);
  const onsiteMinutes = sumBy(days, (day) => day.onsiteMinutes);
  return (
    totals.remote !== convertToHundredths(remoteMinutes) ||
    totals.onsite !== convertToHundredths(onsiteMinutes) ||
    totals.total !== convertToHundredths(remoteMinutes + onsiteMinutes)
  );
}

/** The only code that computes a sheet's figures. Every screen and file renders its result. */
export function buildTimesheet(data: TimesheetSource, key: SheetKey): Timesheet {
  const { customerId, month } = key;
  const customer = getById(data.customers, customerId);
  const sheet = getMonthSheet(data.monthSheets, key);
  const terms = getTermsInForce(sheet, customer);
  const holidays = getHolidayMap(getYear(month), data.settings.federalState);
  const monthEntries = listMonthEntries(data.timeEntries, month).filter(
    (entry) => entry.customerId === customerId,
  );
  const entriesByDate = groupBy(monthEntries, (entry) => entry.date);
  const projectIds = new Set(monthEntries.map((entry) => entry.projectId));
  const projects = data.projects.filter((project) => projectIds.has(project.id));

  const rows: TimesheetRow[] = [];
  const billedDays: BilledDay[] = [];
  for (const date of listMonthDates(month)) {
    const entries = entriesByDate.get(date)?.sort(compareByStart) ?? [];
    const billedDay = buildBilledDay(entries, terms);
    if (billedDay) billedDays.push(billedDay);
    const holiday = holidays.get(date);
    rows.push({ date, isWeekend: isWeekend(date), holiday, entries, work: billedDay?.work });
  }

  const totals = sumTotals(billedDays, terms);
  return {
    month,
    customer,
    freelancerName: data.settings.freelancerName,
    taxId: data.settings.taxId,
    projectNames: sortByName(projects).map((project) => project.name),
    template: findById(data.templates, customer.templateId),
    sheet,
    terms,
    rows,
    totals,
    hasRoundingDifference: hasRoundingDifference(billedDays, totals),
  };
}

/** Returns a sheet for each customer with entries in `month` or a status other than `recorded`. */
export function buildMonthTimesheets(data: TimesheetSource, month: string): Timesheet[] {
  const customerIds = new Set(
    listMonthEntries(data.timeEntries, month).map((entry) => entry.customerId),
  );
  for (const sheet of data.monthSheets) {
    if (sheet.month === month && sheet.status !== 'recorded') customerIds.add(sheet.customerId);
  }
  return sortByName(data.customers.filter((customer) => customerIds.has(customer.id))).map(
    (customer) => buildTimesheet(data, { customerId: customer.id, month }),
  );
}
