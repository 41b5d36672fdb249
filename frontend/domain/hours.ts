/** Hours are integers that count hundredths of an hour, so sums have no floating-point error. */
import type { BillingTerms } from '@/models/customer';

/** Rounds half up. */
export function convertToHundredths(minutes: number): number {
  return Math.floor((minutes * 100 + 30) / 60);
}

export function roundMinutes(minutes: number, terms: BillingTerms): number {
  const { roundingMinutes, roundingMode } = terms;
  if (roundingMinutes === 0) return minutes;
  const round = roundingMode === 'up' ? Math.ceil : Math.round;
  return round(minutes / roundingMinutes) * roundingMinutes;
}

/** Makes `hoursPerPersonDay` an integer, so that a tie is exact and rounds up. */
const PERSON_DAY_SCALE = 1_000_000;

/** Returns hundredths of a person-day, rounded half up. */
export function convertToPersonDays(hundredths: number, hoursPerPersonDay: number): number {
  const scaledHours = Math.round(hoursPerPersonDay * PERSON_DAY_SCALE);
  return Math.round((hundredths * PERSON_DAY_SCALE) / scaledHours);
}
