/** Days are `YYYY-MM-DD` strings and months are `YYYY-MM` strings, so both sort as text. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): string {
  const month = padTwoDigits(instant.getMonth() + 1);
  return `${instant.getFullYear()}-${month}-${padTwoDigits(instant.getDate())}`;
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** Returns the instant of a wall-clock time on `date` in the device's time zone. */
export function createLocalInstant(date: string, minuteOfDay = 0): Date {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(getYear(date), monthIndex, getDayOfMonth(date), 0, minuteOfDay);
}

export function shiftDate(date: string, dayCount: number): string {
  return getLocalDate(addDays(createLocalInstant(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(getLocalDate(addMonths(createLocalInstant(`${month}-01`), monthCount)));
}

export function listMonthDates(month: string): string[] {
  const dayCount = getDaysInMonth(createLocalInstant(`${month}-01`));
  return Array.from({ length: dayCount }, (_, index) => `${month}-${padTwoDigits(index + 1)}`);
}

export function listYearMonths(year: number): string[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${padTwoDigits(index + 1)}`);
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = getLocalDate(startOfISOWeek(createLocalInstant(date)));
  return Array.from({ length: 7 }, (_, index) => shiftDate(monday, index));
}

export function isWeekend(date: string): boolean {
  const weekday = new Date(date).getUTCDay();
  return weekday === 0 || weekday === 6;
}
