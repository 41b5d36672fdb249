/** Parses lengths of time: the break, and the duration that a row states. */
import type { BreakUnit } from './columns';
import type { RowError } from './problems';

const CLOCK_DURATION = /^(\d+):([0-5]\d)(?::[0-5]\d)?\s*(?:h|std\.?)?$/i;
const NUMBER = /^\d*[.,]?\d+$/;
const HOURS_AND_MINUTES =
  /^(?:(\d*[.,]?\d+)\s*(?:h|hrs?|hours?|std|stunden?)\.?)?\s*(?:(\d+)\s*(?:m|mins?|minutes?|minuten)\.?)?$/i;

/** A number below this limit is a plausible break in hours. */
const MAX_BREAK_HOURS = 5;
/** Covers truncated seconds and hours that are rounded to two decimals. */
const DURATION_TOLERANCE_MINUTES = 2;

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Parses the forms that state their unit: `0:30`, `30 min`, `0,5 h`, `1h 15m`. */
function parseMinutesWithUnit(text: string): number | undefined {
  const match = CLOCK_DURATION.exec(text) ?? HOURS_AND_MINUTES.exec(text);
  return match ? Math.round(parseNumber(match[1]) * 60 + parseNumber(match[2])) : undefined;
}

/** True for a number such as `0,5`, which suggests that its column holds hours. */
export function isFractionalNumber(text: string): boolean {
  return NUMBER.test(text) && !Number.isInteger(parseNumber(text));
}

export function isPositiveDuration(text: string): boolean {
  return (NUMBER.test(text) ? parseNumber(text) : (parseMinutesWithUnit(text) ?? 0)) > 0;
}

/** True for a small number in a break column without a unit. */
export function mayBeHours(text: string, unit: BreakUnit | undefined): boolean {
  const amount = parseNumber(text);
  return !unit && amount > 0 && amount < MAX_BREAK_HOURS;
}

/**
 * A blank cell is no break. A number has the column's `unit`, by default minutes.
 * With `hasFractionalBreaks`, the column may hold hours, so a small whole number is ambiguous too.
 */
export function parseBreak(
  text: string,
  unit: BreakUnit | undefined,
  hasFractionalBreaks: boolean,
): { minutes: number } | RowError {
  if (!NUMBER.test(text)) {
    const minutes = parseMinutesWithUnit(text);
    return minutes === undefined ? { code: 'invalidBreak', value: text } : { minutes };
  }
  const amount = parseNumber(text);
  if (unit === 'hours') return { minutes: Math.round(amount * 60) };

  const suggestsHours = hasFractionalBreaks || /[.,]/.test(text);
  return (suggestsHours && mayBeHours(text, unit)) || !Number.isInteger(amount)
    ? { code: 'ambiguousBreak', value: text }
    : { minutes: amount };
}

/** True if `text` is a duration that matches none of `expectedMinutes`, in any unit. */
export function isDifferentDuration(text: string, expectedMinutes: number[]): boolean {
  if (!isPositiveDuration(text)) return false;
  const amount = parseNumber(text);
  const readings = NUMBER.test(text)
    ? [amount * 60, amount, amount / 60]
    : [parseMinutesWithUnit(text) ?? 0];
  return !readings.some((minutes) =>
    expectedMinutes.some((expected) => Math.abs(minutes - expected) <= DURATION_TOLERANCE_MINUTES),
  );
}
