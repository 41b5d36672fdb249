import type { csvReview as german } from '../de/csvReview';

export const csvReview: typeof german = {
  title: 'Import entries (CSV)',
  intro: {
    title: 'Bring your hours along',
    message:
      'Choose a CSV export from Toggl, Clockify, Kimai or a spreadsheet with date, start and end. You review everything before it is imported.',
  },
  choose: 'Choose file',
  chooseAnother: 'Choose another file',
  checking: 'Checking the file',
  questions: {
    dateOrder: 'Which day is “{{value}}” in line {{lineNumber}}?',
    user: 'The file has several people. Whose rows do you want?',
    customer_one: '1 row has no customer. Whose is it?',
    customer_other: '{{count}} rows have no customer. Whose are they?',
  },
  figures: {
    new: 'New',
    duplicates: 'Duplicates',
    unreadable: 'Unreadable',
  },
  duplicatesSkipped_one: '1 entry already exists and will be skipped.',
  duplicatesSkipped_other: '{{text}} entries already exist and will be skipped.',
  groups: {
    unreadable: "Won't be imported",
    resets: 'Status will be reset',
    hours: 'Hours per customer and month',
    created: 'Will be created',
    warnings: 'Will be imported, please check',
  },
  line: 'Line {{lineNumber}}',
  projectOf: 'New project for {{customer}}',
  overlap: '{{times}} on {{date}} overlaps {{otherTimes}} for {{customer}}.',
  resetWarning_one:
    '1 timesheet is already exported. The import sets it back to “Recorded” and removes any signatures.',
  resetWarning_other:
    '{{count}} timesheets are already exported. The import sets them back to “Recorded” and removes any signatures.',
  import: 'Import',
  importAnyway: 'Import anyway',
  done_one: '1 entry imported',
  done_other: '{{text}} entries imported',
};
