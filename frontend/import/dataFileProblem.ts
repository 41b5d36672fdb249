import type { EntryRuleViolation } from '@/domain/entryTimes';
import type { Localizer } from '@/locales/localizer';
import type { AppData } from '@/models/appData';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ENTRY_COUNT } from './importFile';

export interface ProblemLocation {
  /** Absent for a top-level field. */
  table?: keyof AppData;
  /** The record's zero-based index in a table that is a list. */
  index?: number;
  /** The field's path within the record, such as `columns.0.label`. */
  field?: string;
}

type RecordProblemCode =
  | 'invalidValue'
  | 'danglingReference'
  | 'inconsistentReference'
  | 'duplicateId'
  | 'duplicateSheet'
  | EntryRuleViolation['code'];

export type DataFileProblem =
  | { code: 'tooLarge' | 'empty' | 'notJson' | 'truncated' | 'otherFormat' | 'newerVersion' }
  | { code: 'tooManyEntries' }
  | { code: RecordProblemCode; location: ProblemLocation };

function describeLocation({ table, index, field }: ProblemLocation, localizer: Localizer): string {
  const { t, formatInteger } = localizer;
  const number = formatInteger((index ?? 0) + 1);
  return [
    table && t(`dataFile.records.${table}`, { number }),
    field && t('dataFile.field', { field }),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeDataFileProblem(problem: DataFileProblem, localizer: Localizer): string {
  const { t, formatInteger } = localizer;
  if ('location' in problem) {
    return t('dataFile.recordProblem', {
      location: describeLocation(problem.location, localizer),
      cause: t(`dataFile.causes.${problem.code}`),
    });
  }
  return t(`dataFile.problems.${problem.code}`, {
    maxMegabytes: MAX_IMPORT_BYTES / 1024 ** 2,
    maxEntryCount: formatInteger(MAX_IMPORT_ENTRY_COUNT),
  });
}
