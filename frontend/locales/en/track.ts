import type { track as german } from '../de/track';

export const track: typeof german = {
  start: 'Start',
  stop: 'Stop',
  pause: 'Pause',
  resume: 'Resume',
  startProject: 'Start {{project}}',
  runningSince: 'Running since {{time}}',
  pausedSince: 'Paused since {{time}}',
  thisWeek: 'This week',
  recent: 'Recently used',
  forgotten: 'Forgot the timer? Stop it and correct the end.',
  firstRun: {
    title: 'Add a customer to start tracking',
    message: "After that, one tap is all it takes. At the month's end your timesheet is ready.",
    privacy: 'No account. Your data stays on this device.',
    existingData: 'Already have data?',
  },
  noProject: {
    title: 'No active project',
    message: 'Add a customer, or restore a project under Customers.',
  },
  alreadyRunning: {
    title: 'A timer is already running',
    message: 'Stop “{{current}}” first, then start “{{next}}”?',
    confirm: 'Stop and switch',
  },
  stopSheet: {
    title: 'Save time',
    startDate: 'Start date',
    endDate: 'End date',
    forgotten: 'The timer ran for more than 12 hours. Did you forget it? If so, correct the end.',
    clockWrong:
      "The device's clock is earlier than the timer's start. Please enter the start and the end.",
    split: 'Will be split at midnight into {{entryCount}} entries.',
  },
  discard: {
    title: 'Discard this time?',
    message: 'The timer ends and the time is not saved.',
    confirm: 'Discard time',
    done: 'Time discarded',
  },
};
