/** Decides in which order a file writes day, month and year. */
import { DATE_ORDERS, parseDate, type DateOrder } from './dateCells';
import type { CsvProblem } from './problems';
import type { CsvRow } from './rows';

/** One ambiguous date of the file, and what it means in each order that fits all rows. */
export interface DateOrderQuestion {
  lineNumber: number;
  value: string;
  options: { order: DateOrder; date: string }[];
}

type DateOrderResult =
  { dateOrder: DateOrder } | { dateOrderQuestion: DateOrderQuestion } | { problem: CsvProblem };

/** Returns each distinct date cell with its readings, except those that no order can read. */
function listDateReadings(rows: CsvRow[]): DateOrderQuestion[] {
  const readings = new Map<string, DateOrderQuestion>();
  for (const { lineNumber, date, endDate } of rows) {
    for (const value of [date, endDate]) {
      if (readings.has(value)) continue;
      const options = DATE_ORDERS.flatMap((order) => {
        const parsedDate = parseDate(value, order);
        return parsedDate ? [{ order, date: parsedDate }] : [];
      });
      readings.set(value, { lineNumber, value, options });
    }
  }
  return [...readings.values()].filter((reading) => reading.options.length > 0);
}

export function detectDateOrder(rows: CsvRow[]): DateOrderResult {
  const readings = listDateReadings(rows);
  let orders: readonly DateOrder[] = DATE_ORDERS;
  for (const { lineNumber, value, options } of readings) {
    orders = orders.filter((order) => options.some((option) => option.order === order));
    if (orders.length === 0) return { problem: { code: 'mixedDateOrders', lineNumber, value } };
  }

  for (const reading of readings) {
    const options = reading.options.filter((option) => orders.includes(option.order));
    const isAmbiguous = new Set(options.map((option) => option.date)).size > 1;
    if (isAmbiguous) return { dateOrderQuestion: { ...reading, options } };
  }
  // Every remaining order gives the same dates.
  return { dateOrder: orders[0] ?? 'dayFirst' };
}
