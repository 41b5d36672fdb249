import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import type { Language } from '@contracts/templateExtraction';

import { createLocalInstant, padTwoDigits } from '@/domain/calendar';

const CONVENTIONS = {
  de: {
    locale: de,
    decimalSeparator: ',',
    groupSeparator: '.',
    date: 'dd.MM.yyyy',
    dayAndMonth: 'dd.MM.',
    weekday: 'EEEEEE',
    longDay: 'EEEE, d. MMMM',
    shortDay: 'EEEEEE, d. MMM yyyy',
  },
  en: {
    locale: enGB,
    decimalSeparator: '.',
    groupSeparator: ',',
    date: 'd MMM yyyy',
    dayAndMonth: 'dd MMM',
    weekday: 'EEE',
    longDay: 'EEEE, d MMMM',
    shortDay: 'EEE, d MMM yyyy',
  },
};

/** Formats minutes as `h:mm`. It does not wrap at 24 hours. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** Formats seconds as `hh:mm:ss`. */
export function formatElapsed(seconds: number): string {
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map(padTwoDigits)
    .join(':');
}

export function createFormatter(language: Language) {
  const conventions = CONVENTIONS[language];
  const { locale, decimalSeparator, groupSeparator } = conventions;
  const formatDay = (date: string, pattern: string) =>
    format(createLocalInstant(date), pattern, { locale });
  const formatInteger = (value: number) =>
    String(value).replace(/\B(?=(\d{3})+$)/g, groupSeparator);

  return {
    /** `20.000` */
    formatInteger,
    /** `7,50` for 750 hundredths of an hour or of a person-day. */
    formatHours: (hundredths: number) =>
      formatInteger(Math.floor(hundredths / 100)) +
      decimalSeparator +
      padTwoDigits(hundredths % 100),
    /** `7,5` for 7.5 */
    formatDecimal: (value: number) => String(value).replace('.', decimalSeparator),
    /** `12.03.2026` */
    formatDate: (date: string) => formatDay(date, conventions.date),
    /** `12.03.` */
    formatDayAndMonth: (date: string) => formatDay(date, conventions.dayAndMonth),
    /** `Do` */
    formatWeekday: (date: string) => formatDay(date, conventions.weekday),
    /** `Donnerstag, 12. März` */
    formatLongDay: (date: string) => formatDay(date, conventions.longDay),
    /** `Do, 12. März 2026` */
    formatShortDay: (date: string) => formatDay(date, conventions.shortDay),
    /** `März 2026` */
    formatMonth: (month: string) => formatDay(`${month}-01`, 'LLLL yyyy'),
    /** `Mär` */
    formatShortMonthName: (month: string) => formatDay(`${month}-01`, 'LLL'),
    /** `10:16`, in the device's time zone. */
    formatTime: (instant: Date) => format(instant, 'HH:mm'),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
