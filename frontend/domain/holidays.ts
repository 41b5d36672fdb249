import { getHolidays } from 'feiertagejs';

import type { FederalState } from '@/models/settings';

export type HolidayId = ReturnType<typeof getHolidays>[number]['name'];

const holidayCache = new Map<string, Map<string, HolidayId>>();

/** Maps each public holiday's date to its ID: nationwide, plus those of `federalState`. */
export function getHolidayMap(year: number, federalState?: FederalState): Map<string, HolidayId> {
  const region = federalState ?? 'BUND';
  const cacheKey = `${year}-${region}`;
  let holidays = holidayCache.get(cacheKey);
  if (!holidays) {
    // `date` is noon UTC. The library's `dateString` is one day late at UTC+12 and beyond.
    holidays = new Map(
      getHolidays(year, region).map(({ date, name }) => [date.toISOString().slice(0, 10), name]),
    );
    holidayCache.set(cacheKey, holidays);
  }
  return holidays;
}
