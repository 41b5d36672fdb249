import type { dataFile as german } from '../de/dataFile';

export const dataFile: typeof german = {
  problems: {
    tooLarge: "The file is larger than {{maxMegabytes}} MB and can't be imported.",
    empty: 'The file is empty.',
    notJson: 'This is not a JSON file. Choose a file that you exported from Monatsblatt.',
    truncated: 'The file is incomplete or damaged. Export or transfer it again.',
    otherFormat: 'This JSON file is not a Monatsblatt export.',
    newerVersion:
      'The file comes from a newer version of Monatsblatt. Update the app and try again.',
    tooManyEntries: 'The file has more than {{maxEntryCount}} entries.',
  },
  recordProblem: 'The file has an error ({{location}}): {{cause}}',
  causes: {
    invalidValue: 'The value is missing or invalid.',
    danglingReference: 'It refers to a record that is not in the file.',
    inconsistentReference: 'It refers to a record of another customer.',
    duplicateId: 'Its ID occurs more than once.',
    duplicateSheet: 'There is already a timesheet for this customer and month.',
    endNotAfterStart: 'The end is not after the start.',
    longerThanDay: 'The entry is longer than a day.',
    breakTooLong: 'The break is longer than the entry.',
  },
  records: {
    settings: 'settings',
    customers: 'customer no. {{number}}',
    projects: 'project no. {{number}}',
    timeEntries: 'entry no. {{number}}',
    runningTimer: 'running timer',
    templates: 'template no. {{number}}',
    monthSheets: 'timesheet no. {{number}}',
  },
  field: 'field “{{field}}”',
};
