import type { Localizer } from '@/locales/localizer';
import { MAX_NAME_LENGTH } from '@/models/fields';
import { MAX_DESCRIPTION_LENGTH } from '@/models/timeEntry';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ENTRY_COUNT } from '../importFile';
import type { CsvProblem, RowError, RowWarning } from './problems';
import { MAX_ROW_DAY_COUNT } from './rowTimes';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_QUOTED_LENGTH = 40;

function abbreviateValue(value = ''): string {
  const characters = [...value];
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : value;
}

export function describeCsvProblem(problem: CsvProblem, localizer: Localizer): string {
  const { t, formatInteger, formatDate } = localizer;
  switch (problem.code) {
    case 'fileTooLarge':
      return t('csvImport.problems.fileTooLarge', {
        megabytes: Math.round(MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE),
      });
    case 'tooManyEntries':
      return t('csvImport.problems.tooManyEntries', {
        limit: formatInteger(MAX_IMPORT_ENTRY_COUNT),
      });
    case 'dateOrderRequired': {
      const { lineNumber, value, options } = problem.question;
      const dates = options.map((option) => formatDate(option.date)).join(t('csvImport.or'));
      return t('csvImport.problems.dateOrderRequired', { lineNumber, value, dates });
    }
    case 'userRequired':
      return t('csvImport.problems.userRequired', { users: problem.users.join(', ') });
    case 'invalidCustomerName':
      return t('csvImport.problems.invalidCustomerName', { maxNameLength: MAX_NAME_LENGTH });
    default: {
      const { code, ...values } = problem;
      return t(`csvImport.problems.${code}`, values);
    }
  }
}

/** Returns the reason without the line number, which the caller shows beside it. */
export function describeRowError({ code, value }: RowError, { t }: Localizer): string {
  return t(`csvImport.rowErrors.${code}`, {
    value: abbreviateValue(value),
    maxDayCount: MAX_ROW_DAY_COUNT,
    maxNameLength: MAX_NAME_LENGTH,
    maxDescriptionLength: MAX_DESCRIPTION_LENGTH,
  });
}

/** Returns the warning without the line number, which the caller shows beside it. */
export function describeRowWarning({ code, value }: RowWarning, { t }: Localizer): string {
  return t(`csvImport.rowWarnings.${code}`, { value: abbreviateValue(value) });
}
