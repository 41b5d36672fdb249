/** Parses dates with regular expressions: date-fns `parse` takes 0.35 ms a call on Hermes. */
import { padTwoDigits } from '@/domain/calendar';
import { dateSchema } from '@/models/fields';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const WEEKDAY =
  '(?:mo|di|mi|do|fr|sa|so|tu|we|th|su|mon|tues?|wed|thur?s?|fri|sat|sun|mittwoch|sonnabend|[a-z]+(?:tag|day))';
const WEEKDAY_PREFIX = new RegExp(`^${WEEKDAY}[.,\\s]+`);
const WEEKDAY_SUFFIX = new RegExp(`[,\\s]+\\(?${WEEKDAY}\\.?\\)?$`);

const YEAR_FIRST = /^(\d{4})[./-](\d\d?)[./-](\d\d?)$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/;
const SLASHED_OR_DASHED = /^(\d\d?)([/-])(\d\d?)\2(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME = /^(\d\d?)[.\s-]+([a-zä]{3,})[.,\s-]+(\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY = /^([a-zä]{3,})[.\s]+(\d\d?)[,\s]+(\d{4}|\d\d)$/;

// prettier-ignore
const MONTH_NAMES = [
  /^j[aä]n/, /^feb/, /^(m[aä]r|mrz)/, /^apr/, /^ma[iy]/, /^jun/,
  /^jul/, /^aug/, /^sep/, /^o[ck]t/, /^nov/, /^de[cz]/,
];

/** Two-digit years from this one on belong to the 20th century. */
const FIRST_TWO_DIGIT_YEAR = 70;

function parseMonthName(name = ''): number {
  return MONTH_NAMES.findIndex((pattern) => pattern.test(name)) + 1;
}

type DatePart = string | number | undefined;

function createDate(year: string | undefined, month: DatePart, day: DatePart) {
  const century = Number(year) < FIRST_TWO_DIGIT_YEAR ? '20' : '19';
  const fullYear = year?.length === 2 ? century + year : year;
  const date = `${fullYear}-${padTwoDigits(Number(month))}-${padTwoDigits(Number(day))}`;
  return dateSchema.safeParse(date).success ? date : undefined;
}

/** Returns `YYYY-MM-DD`. `order` applies only to forms such as `02/03/2025` and `25-02-03`. */
export function parseDate(cell: string, order: DateOrder): string | undefined {
  const text = cell.toLowerCase().replace(WEEKDAY_PREFIX, '').replace(WEEKDAY_SUFFIX, '');
  let match = YEAR_FIRST.exec(text);
  if (match) return createDate(match[1], match[2], match[3]);
  match = DOTTED.exec(text);
  if (match) return createDate(match[3], match[2], match[1]);
  match = DAY_AND_MONTH_NAME.exec(text);
  if (match) return createDate(match[3], parseMonthName(match[2]), match[1]);
  match = MONTH_NAME_AND_DAY.exec(text);
  if (match) return createDate(match[3], parseMonthName(match[1]), match[2]);

  match = SLASHED_OR_DASHED.exec(text);
  if (!match) return undefined;
  const [, first, separator, second, third] = match;
  switch (order) {
    case 'dayFirst':
      return createDate(third, second, first);
    case 'monthFirst':
      return createDate(third, first, second);
    case 'yearFirst':
      return separator === '-' ? createDate(first, second, third) : undefined;
  }
}
