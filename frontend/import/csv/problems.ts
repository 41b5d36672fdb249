import type { DateOrderQuestion } from './dateOrder';

/** Prevents the whole import. */
export type CsvProblem =
  | { code: 'fileTooLarge' | 'tooManyEntries' | 'notUtf8' | 'noEntries' }
  | { code: 'noHeader' | 'noDateColumn' | 'noTimeColumns' }
  | { code: 'repeatedColumn' | 'unsupportedBreakColumn'; columnName: string }
  | { code: 'tooManyQuoteErrors'; lineNumber: number }
  | { code: 'mixedDateOrders'; lineNumber: number; value: string }
  | { code: 'dateOrderRequired'; question: DateOrderQuestion }
  | { code: 'userRequired'; users: string[] }
  | { code: 'customerRequired' | 'invalidCustomerName' };

type RowErrorCode =
  | 'unbalancedQuotes'
  | 'wrongCellCount'
  | 'missingDate'
  | 'missingStart'
  | 'missingEnd'
  | 'missingUser'
  | 'invalidDate'
  | 'serialDate'
  | 'invalidTime'
  | 'timeDoesNotExist'
  | 'equalTimes'
  | 'endBeforeStart'
  | 'tooManyDays'
  | 'invalidBreak'
  | 'ambiguousBreak'
  | 'breakTooLong'
  | 'bothModes'
  | 'descriptionTooLong'
  | 'nameTooLong';

type RowWarningCode = 'endsNextDay' | 'durationDiffers' | 'shortBreak' | 'unknownMode';

/** Why a row is not imported. `value` is the cell's text. */
export interface RowError {
  code: RowErrorCode;
  value?: string;
}

/** What the user should check in a row that is imported. `value` is the cell's text. */
export interface RowWarning {
  code: RowWarningCode;
  value?: string;
}

/** `lineNumber` counts from 1 and is the line of the file on which the row starts. */
export type UnreadableRow = RowError & { lineNumber: number };
export type FlaggedRow = RowWarning & { lineNumber: number };

export function isRowError<Value extends object>(result: Value | RowError): result is RowError {
  return 'code' in result;
}
