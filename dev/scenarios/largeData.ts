import { getLocalDate, getMonth, isWeekend, shiftDate } from '@/domain/calendar';
import { formatMinuteOfDay } from '@/domain/localTime';
import type { AppData } from '@/models/appData';

import {
  createSampleBase,
  createSampleEntry,
  getCyclicItem,
  listSubmittedSheets,
} from './sampleRecords';

const ENTRIES_PER_DAY = 8;
const FIRST_START_MINUTE = 8 * 60;
const SLOT_MINUTES = 70;

/** Five customers and eight entries each weekday up to yesterday. 20,000 are almost ten years. */
export function createLargeData(now: Date, entryCount = 20_000): AppData {
  const base = createSampleBase(5);
  const today = getLocalDate(now);
  const dates: string[] = [];
  for (
    let date = shiftDate(today, -1);
    dates.length * ENTRIES_PER_DAY < entryCount;
    date = shiftDate(date, -1)
  ) {
    if (!isWeekend(date)) dates.unshift(date);
  }

  const timeEntries = Array.from({ length: entryCount }, (_, index) => {
    const startMinute = FIRST_START_MINUTE + (index % ENTRIES_PER_DAY) * SLOT_MINUTES;
    return createSampleEntry(index, getCyclicItem(base.projects, index), {
      date: getCyclicItem(dates, Math.floor(index / ENTRIES_PER_DAY)),
      start: formatMinuteOfDay(startMinute),
      end: formatMinuteOfDay(startMinute + 40 + (index % 29)),
      breakText: index % 7 === 0 ? '10' : '0',
    });
  });
  return { ...base, timeEntries, monthSheets: listSubmittedSheets(timeEntries, getMonth(today)) };
}
