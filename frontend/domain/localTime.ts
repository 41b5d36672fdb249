import { createLocalInstant, getLocalDate, padTwoDigits } from './calendar';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const END_OF_DAY = '24:00';

/** A wall-clock time with the UTC offset that makes it one instant. */
export interface LocalTime {
  date: string;
  /** `HH:MM`, from 00:00 to 24:00. */
  time: string;
  utcOffsetMinutes: number;
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

/** An end of 00:00 means the midnight that ends the day. */
export function normalizeEndTime(time: string): string {
  return time === '00:00' ? END_OF_DAY : time;
}

/** Returns whole minutes since 1970, with the seconds truncated. */
export function getEpochMinute(instant: Date): number {
  return Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE);
}

function getWallClockMinute(date: string, time: string): number {
  return Date.parse(date) / MILLISECONDS_PER_MINUTE + parseMinuteOfDay(time);
}

export function convertToEpochMinute({ date, time, utcOffsetMinutes }: LocalTime): number {
  return getWallClockMinute(date, time) - utcOffsetMinutes;
}

function createLocalTime(date: string, time: string, epochMinute: number): LocalTime {
  return { date, time, utcOffsetMinutes: getWallClockMinute(date, time) - epochMinute };
}

/** Reads `epochMinute` off the device's clock. */
export function convertToLocalTime(epochMinute: number): LocalTime {
  const instant = new Date(epochMinute * MILLISECONDS_PER_MINUTE);
  const time = formatMinuteOfDay(instant.getHours() * 60 + instant.getMinutes());
  return createLocalTime(getLocalDate(instant), time, epochMinute);
}

/** Like `convertToLocalTime`, but midnight is 24:00 of the day that it ends. */
export function convertToLocalEndTime(epochMinute: number): LocalTime {
  const localTime = convertToLocalTime(epochMinute);
  const previousDate = convertToLocalTime(epochMinute - 1).date;
  return previousDate === localTime.date
    ? localTime
    : createLocalTime(previousDate, END_OF_DAY, epochMinute);
}

/**
 * Resolves a typed time in the device's time zone. A time that occurs twice means its first
 * occurrence. Returns undefined for a time that the change to daylight saving time skips.
 */
export function resolveLocalTime(date: string, time: string): LocalTime | undefined {
  const minuteOfDay = parseMinuteOfDay(time);
  const instant = createLocalInstant(date, minuteOfDay);
  const exists =
    time === END_OF_DAY || instant.getHours() * 60 + instant.getMinutes() === minuteOfDay;
  return exists ? createLocalTime(date, time, getEpochMinute(instant)) : undefined;
}

/** A time that was either recorded, with its UTC offset, or typed, without one. */
export interface TimeInput {
  date: string;
  time: string;
  utcOffsetMinutes?: number;
}

/** Returns undefined for a typed time that the change to daylight saving time skips. */
export function resolveEpochMinute({
  date,
  time,
  utcOffsetMinutes,
}: TimeInput): number | undefined {
  const localTime =
    utcOffsetMinutes === undefined
      ? resolveLocalTime(date, time)
      : { date, time, utcOffsetMinutes };
  return localTime && convertToEpochMinute(localTime);
}
