import {
  getLocalDate,
  getMonth,
  getYear,
  isWeekend,
  listMonthDates,
  shiftMonth,
} from '@/domain/calendar';
import { getHolidayMap } from '@/domain/holidays';
import type { AppData } from '@/models/appData';

import {
  createSampleBase,
  createSampleEntry,
  getCyclicItem,
  listSubmittedSheets,
} from './sampleRecords';

type Block = [projectIndex: number, start: string, end: string, breakText: string];

// prettier-ignore
const DAY_PATTERNS: Block[][] = [
  [[0, '09:00', '17:00', '']],
  [[0, '08:00', '12:00', '0'], [1, '13:00', '18:00', '30']],
  [[0, '08:30', '17:00', '']],
  [[0, '09:00', '15:30', ''], [1, '16:00', '18:00', '0']],
  [[2, '09:00', '12:00', '0'], [1, '13:00', '16:15', '0']],
  [[0, '09:00', '12:00', '0'], [0, '13:00', '17:00', '30']],
  [[1, '09:15', '17:30', '45']],
];
const TODAY_PATTERN: Block[] = [[1, '08:45', '10:15', '0']];

/** Three customers and the last three months. Two of last month's sheets are still open. */
export function createSampleData(now: Date): AppData {
  const base = createSampleBase(3);
  const today = getLocalDate(now);
  const month = getMonth(today);
  const lastMonth = shiftMonth(month, -1);
  const workDates = [shiftMonth(month, -2), lastMonth, month]
    .flatMap(listMonthDates)
    .filter((date) => date < today && !isWeekend(date) && !getHolidayMap(getYear(date)).has(date));

  const timeEntries = [...workDates, today]
    .flatMap((date, dayIndex) =>
      (date === today ? TODAY_PATTERN : getCyclicItem(DAY_PATTERNS, dayIndex)).map((block) => ({
        date,
        block,
      })),
    )
    .map(({ date, block: [projectIndex, start, end, breakText] }, index) =>
      createSampleEntry(index, getCyclicItem(base.projects, projectIndex), {
        date,
        start,
        end,
        breakText,
      }),
    );

  const openStatuses = ['exported', 'signed'] as const;
  const monthSheets = listSubmittedSheets(timeEntries, month).map((sheet) => {
    const status = openStatuses[base.customers.findIndex(({ id }) => id === sheet.customerId)];
    return status && sheet.month === lastMonth
      ? { ...sheet, status, submittedAt: undefined }
      : sheet;
  });

  const settings = { ...base.settings, lastProjectId: base.projects[0]?.id };
  return { ...base, settings, timeEntries, monthSheets };
}
