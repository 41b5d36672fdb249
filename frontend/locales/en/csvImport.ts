import type { csvImport as german } from '../de/csvImport';

export const csvImport: typeof german = {
  fallbackProjectName: 'General',
  or: ' or ',
  problems: {
    fileTooLarge: 'The file is larger than {{megabytes}} MB. Export a shorter period.',
    tooManyEntries: 'The file has more than {{limit}} entries. Export a shorter period.',
    notUtf8:
      'The file is not UTF-8 text, so accented letters would be garbled. In Excel, choose “Save As” and then “CSV UTF-8”. In Numbers or LibreOffice, choose the encoding “Unicode (UTF-8)”.',
    noEntries: 'The file has no row with working time. Check the exported period.',
    noHeader:
      'The file has no recognisable header row. Name the columns “Date”, “Start” and “End”, and separate them with commas, semicolons or tabs.',
    noDateColumn: 'The file has no dates. Add a “Date” column.',
    noTimeColumns:
      'The file has no start and end times, as with exports from Harvest. A timesheet needs both. Export a detailed report, or add the columns “Start” and “End”.',
    repeatedColumn:
      'The column “{{columnName}}” repeats another one. Keep one column each for start, end and break, and give each period of work its own row.',
    unsupportedBreakColumn:
      'The column “{{columnName}}” can’t be read as a break. Put the length of the break in a column named “Break”.',
    tooManyQuoteErrors:
      'From line {{lineNumber}} on, many quotation marks are misplaced. Export the file as CSV again.',
    mixedDateOrders:
      'The date “{{value}}” on line {{lineNumber}} orders day and month differently from the lines before it. Write all dates the same way, such as 2025-02-17.',
    dateOrderRequired:
      'The order of day and month is unclear: “{{value}}” on line {{lineNumber}} can mean {{dates}}. Choose which is meant.',
    userRequired:
      'The file has the times of several people: {{users}}. Choose whose rows to import.',
    customerRequired: 'The file has rows without a customer. Choose the customer they belong to.',
    invalidCustomerName: 'Enter a customer name of 1 to {{maxNameLength}} characters.',
  },
  rowErrors: {
    unbalancedQuotes: 'A quotation mark is missing or misplaced.',
    wrongCellCount:
      'The columns don’t match the header row. Check the separators, and put text that contains one in quotation marks.',
    missingDate: 'The date is missing.',
    missingStart: 'The start is missing.',
    missingEnd: 'The end is missing.',
    missingUser: 'The row names no person.',
    invalidDate: '“{{value}}” is not a valid date. Write it like 2025-02-17.',
    serialDate:
      '“{{value}}” is a number, not a date. Format the column as a date in your spreadsheet.',
    invalidTime: '“{{value}}” is not a clear time of day. Write it like 08:30.',
    timeDoesNotExist: 'The time {{value}} doesn’t exist on that day because the clocks go forward.',
    equalTimes: 'The start and the end are the same.',
    endBeforeStart: 'The end is before the start.',
    tooManyDays: 'The entry lasts more than {{maxDayCount}} days. Check the end date.',
    invalidBreak: '“{{value}}” is not a valid break. Write it like 30 or 0:30.',
    ambiguousBreak:
      'The break “{{value}}” can mean hours or minutes. Write it like 0:30, or name the column “Break (h)” if it holds hours.',
    breakTooLong: 'The break “{{value}}” is longer than the working time on that day.',
    bothModes: 'The row has both remote and on-site hours. Split it into two rows.',
    descriptionTooLong: 'The description is longer than {{maxDescriptionLength}} characters.',
    nameTooLong: 'The name “{{value}}” is longer than {{maxNameLength}} characters.',
  },
  rowWarnings: {
    endsNextDay: 'The end {{value}} is before the start, so it counts as the next day.',
    durationDiffers:
      'The duration “{{value}}” doesn’t match the start, end and break. The times are what is imported.',
    shortBreak:
      'The break “{{value}}” counts as minutes. Name the column “Break (h)” if it holds hours.',
    unknownMode: '“{{value}}” is neither “Remote” nor “On-site”. The project’s default applies.',
  },
};
