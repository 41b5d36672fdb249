import type { timesheets as german } from '../de/timesheets';

export const timesheets: typeof german = {
  total: 'Total',
  submittedOf: '{{submittedCount}} of {{sheetCount}}',
  status: {
    recorded: 'Recorded',
    exported: 'Exported',
    signed: 'Signed',
    submitted: 'Submitted',
  },
  statusLabel: 'Status: {{status}}',
  hints: {
    recorded: 'Next: export it below as PDF or Excel.',
    submitted: 'This month is closed.',
  },
  export: { pdf: 'Export PDF', xlsx: 'Export Excel' },
  formats: { pdf: 'PDF', xlsx: 'Excel' },
  mark: {
    signed: 'Mark signed',
    submitted: 'Mark submitted',
  },
  marked: {
    signed: 'Marked as signed',
    submitted: 'Marked as submitted',
  },
  skip: {
    title: 'Skip a step?',
    notExported: "This timesheet hasn't been exported yet. Set it to “{{status}}” anyway?",
    notSigned: "This timesheet hasn't been signed yet. Set it to “{{status}}” anyway?",
    confirm: 'Skip',
  },
  reset: {
    button: 'Reset status',
    title: 'Reset the status?',
    message:
      "The timesheet returns to “Recorded”. Signatures are removed, and the customer's current terms apply.",
    confirm: 'Reset',
    done: 'Status reset',
  },
  nameMissing: {
    title: "What's your name?",
    message: 'It is printed on every timesheet as the contractor.',
  },
  empty: {
    title: 'No timesheets this month',
    message: 'Once you track time, each customer gets a timesheet here.',
  },
  pendingCount_one: '1 earlier timesheet is still open',
  pendingCount_other: '{{count}} earlier timesheets are still open',
  pending: {
    title: 'Open timesheets',
    emptyTitle: 'All submitted',
    emptyMessage: 'Nothing is open from earlier months.',
  },
};
