/** Parses times of day. */
import { MINUTES_PER_DAY } from '@/domain/localTime';

export interface ClockTime {
  /** From 0 to 1440, which is 24:00. */
  minuteOfDay: number;
  second: number;
  /** Present if the cell states it, as an ISO 8601 timestamp can. */
  utcOffsetMinutes?: number;
}

const TIME =
  /^(\d{1,2})(?:([:.])([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?|(uhr|h)|(z|utc|[+-]\d\d:?\d\d))?$/i;
const DATE_AND_TIME =
  /^(.{0,30}?\d[.,/ -].{0,20}?\d)(?:T|,?\s+)(\d{1,2}:\d\d.*|\d{1,2}\s*(?:[ap]m|uhr))$/i;

function parseUtcOffset(text: string): number {
  if (!/^[+-]/.test(text)) return 0;
  const minutes = Number(text.slice(1, 3)) * 60 + Number(text.slice(-2));
  return text.startsWith('-') ? -minutes : minutes;
}

export function parseTime(text: string): ClockTime | undefined {
  const match = TIME.exec(text);
  if (!match) return undefined;
  const [, hourText, separator, minuteText = '00', secondText = '00', meridiem, word, zone] = match;
  // A bare `8.50` is 8:50 or eight and a half hours.
  if (separator === '.' && minuteText !== '00' && !meridiem && word?.toLowerCase() !== 'uhr') {
    return undefined;
  }
  // `09:00-17:00` is a range and not a time with a UTC offset.
  if (zone?.startsWith('-') && match[4] === undefined) return undefined;

  let hour = Number(hourText);
  if (meridiem) {
    if (hour > 12) return undefined;
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const minuteOfDay = hour * 60 + Number(minuteText);
  if (minuteOfDay > MINUTES_PER_DAY) return undefined;
  const utcOffsetMinutes = zone === undefined ? undefined : parseUtcOffset(zone);
  return { minuteOfDay, second: Number(secondText), utcOffsetMinutes };
}

/** Returns undefined unless `text` is a date followed by a time. */
export function splitDateAndTime(text: string): { date: string; time: string } | undefined {
  const [, date, time] = DATE_AND_TIME.exec(text) ?? [];
  return date && time ? { date, time } : undefined;
}
