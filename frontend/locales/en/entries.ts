import type { entries as german } from '../de/entries';

export const entries: typeof german = {
  add: 'Add entry',
  newTitle: 'New entry',
  editTitle: 'Edit entry',
  duplicate: 'Duplicate to today',
  allCustomers: 'All',
  saved_one: 'Entry saved',
  saved_other: '{{count}} entries saved',
  empty: {
    title: 'No entries yet.',
    message: 'Start the timer, or add past work with +.',
    action: 'Go to the timer',
  },
  search: {
    label: 'Search descriptions',
    placeholder: 'Search all months',
    close: 'Close search',
    emptyTitle: 'Nothing found',
    emptyMessage: 'Try another word, or select all customers.',
  },
  fields: {
    project: 'Project',
    date: 'Date',
    start: 'Start',
    end: 'End',
    break: 'Break in minutes',
    description: 'Description',
  },
  descriptionPlaceholder: 'What did you work on?',
  automaticBreak: 'Automatic: {{minutes}}',
  noBreak: 'No break',
  noBreakShort: 'None',
  breakOf: '{{minutes}} minute break',
  calculation: {
    automatic: '{{duration}} − {{break}} automatic break',
    typed: '{{duration}} − {{break}} break',
    none: '{{duration}} without a break',
    invalid: 'Check the times and the break.',
  },
  errors: {
    endNotAfterStart: 'The end must be after the start.',
    longerThanDay: 'An entry covers one day at most.',
    timeDoesNotExist: 'The clock change skips this time.',
    onlyPause: 'The timer was paused all this time.',
    breakNotANumber: 'Enter whole minutes, such as 30.',
    breakTooLong: 'The break is longer than the entry.',
  },
  warnings: {
    overlapTitle: 'Times overlap',
    overlap: 'You already have {{times}} on {{date}} for {{project}}.',
    sheetResetTitle: 'The status will be reset',
    sheetReset:
      'The {{month}} timesheet for {{customer}} is marked “{{status}}”. This change sets it back to “Recorded” and removes any signatures.',
    saveAnyway: 'Save anyway',
  },
  delete: {
    title: 'Delete this entry?',
    message: "This can't be undone.",
    done: 'Entry deleted',
  },
};
