/** Hours across customers. They add up the sheets' printed cells, so every screen agrees. */
import type { Customer } from '@/models/customer';
import type { RunningTimer } from '@/models/runningTimer';

import { getDayOfMonth, getMonth, listYearMonths } from './calendar';
import { groupBy, sortByName, sumBy } from './collections';
import { getAssignment } from './customers';
import { getWorkedMinutes } from './entryTimes';
import { convertToHundredths } from './hours';
import { listRunningParts } from './runInput';
import { buildMonthTimesheets, type Timesheet, type TimesheetSource } from './timesheet';

interface CustomerHours {
  customer: Customer;
  hundredths: number;
}

export interface PeriodHours {
  /** A day or a month. */
  period: string;
  byCustomer: CustomerHours[];
  total: number;
}

function mergeByCustomer(shares: CustomerHours[]): CustomerHours[] {
  const sharesById = groupBy(shares, (share) => share.customer.id);
  const customers = new Map(shares.map(({ customer }) => [customer.id, customer]));
  return sortByName([...customers.values()]).map((customer) => ({
    customer,
    hundredths: sumBy(sharesById.get(customer.id) ?? [], (share) => share.hundredths),
  }));
}

function createPeriodHours(period: string, shares: CustomerHours[]): PeriodHours {
  const byCustomer = mergeByCustomer(shares.filter((share) => share.hundredths > 0));
  return { period, byCustomer, total: sumBy(byCustomer, (share) => share.hundredths) };
}

export function sumSheetHours(timesheets: Timesheet[]): number {
  return sumBy(timesheets, (timesheet) => timesheet.totals.total);
}

/** `timesheets` must belong to the month of `date`. */
export function getDayHours(timesheets: Timesheet[], date: string): PeriodHours {
  const rowIndex = getDayOfMonth(date) - 1;
  return createPeriodHours(
    date,
    timesheets.map(({ customer, rows }) => ({
      customer,
      hundredths: rows[rowIndex]?.work?.total ?? 0,
    })),
  );
}

export function listDayHours(data: TimesheetSource, dates: string[]): PeriodHours[] {
  return [...groupBy(dates, getMonth)].flatMap(([month, monthDates]) => {
    const timesheets = buildMonthTimesheets(data, month);
    return monthDates.map((date) => getDayHours(timesheets, date));
  });
}

/** Adds the run so far to each of its days, before any automatic break or rounding. */
export function addRunningHours(
  days: PeriodHours[],
  data: TimesheetSource,
  timer: RunningTimer,
  now: Date,
): PeriodHours[] {
  const { customer } = getAssignment(data, timer.projectId);
  const parts = listRunningParts(timer, now);
  return days.map((day) => {
    const part = parts.find(({ date }) => date === day.period);
    if (!part) return day;
    const hundredths = convertToHundredths(getWorkedMinutes(part));
    return createPeriodHours(day.period, [...day.byCustomer, { customer, hundredths }]);
  });
}

export interface YearOverview {
  months: PeriodHours[];
  /** The customer with the most hours first. */
  byCustomer: CustomerHours[];
  total: number;
  remote: number;
  onsite: number;
}

export function buildYearOverview(data: TimesheetSource, year: number): YearOverview {
  const timesheets = listYearMonths(year).flatMap((month) => buildMonthTimesheets(data, month));
  const getShare = ({ customer, totals }: Timesheet) => ({ customer, hundredths: totals.total });
  const { byCustomer, total } = createPeriodHours(String(year), timesheets.map(getShare));
  return {
    months: listYearMonths(year).map((month) =>
      createPeriodHours(
        month,
        timesheets.filter((timesheet) => timesheet.month === month).map(getShare),
      ),
    ),
    byCustomer: byCustomer.sort((first, second) => second.hundredths - first.hundredths),
    total,
    remote: sumBy(timesheets, ({ totals }) => totals.remote),
    onsite: sumBy(timesheets, ({ totals }) => totals.onsite),
  };
}
