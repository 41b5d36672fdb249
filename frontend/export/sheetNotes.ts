import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

/** Returns the footnotes that explain how the sheet's hours were rounded. */
export function listSheetNotes(timesheet: Timesheet, { t }: Localizer): string[] {
  const { roundingMinutes, roundingMode } = timesheet.terms;
  const notes: string[] = [];
  if (roundingMinutes > 0)
    notes.push(t(`sheet.notes.${roundingMode}`, { minutes: roundingMinutes }));
  if (timesheet.hasRoundingDifference) notes.push(t('sheet.notes.twoDecimals'));
  return notes;
}
