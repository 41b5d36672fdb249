import type { monthCheck as german } from '../de/monthCheck';

export const monthCheck: typeof german = {
  title_one: '1 thing to check this month',
  title_other: '{{count}} things to check this month',
  findings: {
    timerRunning: 'A timer is still running',
    overlap: 'Entries overlap',
    surplusBreak: 'More than one automatic break',
    zeroWorked: 'The automatic break leaves 0 hours',
    longDay: 'More than 12 hours',
  },
  timerHint: "Its time isn't on the timesheet.",
  pair: '{{times}} and {{otherTimes}}',
  removeBreak: 'Remove break',
  breakRemoved: 'Break removed',
  showAll: 'Show all',
};
