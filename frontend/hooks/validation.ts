/** The forms' checks. Each returns a translated message, or undefined for a valid value. */
import { normalizeName } from '@/domain/customers';
import type { EntryErrors } from '@/domain/entryInput';
import type { RunErrors } from '@/domain/runInput';
import type { Translate } from '@/locales/translation';
import { MAX_NAME_LENGTH } from '@/models/fields';

export function checkLength(text: string, maxLength: number, t: Translate): string | undefined {
  const { length } = text.trim();
  return length > maxLength ? t('common.errors.tooLong', { length, maxLength }) : undefined;
}

export function checkRequired(text: string, maxLength: number, t: Translate): string | undefined {
  return text.trim() === '' ? t('common.errors.required') : checkLength(text, maxLength, t);
}

/** A record may keep its name even if imported data gave another record the same one. */
export function checkUniqueName(
  name: string,
  original: { name: string } | undefined,
  records: { name: string }[],
  t: Translate,
): string | undefined {
  const hasName = (record: { name: string }) => normalizeName(record.name) === normalizeName(name);
  const isTaken = records.some(hasName) && !(original && hasName(original));
  return isTaken ? t('common.errors.nameTaken') : checkRequired(name, MAX_NAME_LENGTH, t);
}

export function translateTimeErrors(
  { start, end, breakText }: RunErrors | EntryErrors,
  t: Translate,
) {
  return {
    start: start && t(`entries.errors.${start}`),
    end: end && t(`entries.errors.${end}`),
    breakText: breakText && t(`entries.errors.${breakText}`),
  };
}
