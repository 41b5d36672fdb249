import type { terms as german } from '../de/terms';

export const terms: typeof german = {
  sectionTitle: 'Contract',
  title: 'Terms',
  saved: 'Terms saved',
  off: 'Off',
  billing: 'Billing',
  billingHint:
    'Timesheets that are already exported keep their figures until you reset their status.',
  rounding: 'Rounding',
  roundingHint: 'Applies per day and work mode. Your entries keep their real times.',
  minutes: 'To {{minutes}} minutes',
  modes: {
    nearest: 'Nearest',
    up: 'Round up',
  },
  hoursPerPersonDay: 'Hours per person-day',
  personDayHint: 'Adds person-days to the totals.',
  other: 'Budget and language',
  monthlyBudget: 'Monthly budget in hours',
  budgetHint: "Only you see it; it isn't printed.",
  sheetLanguage: 'Timesheet language',
  errors: {
    hoursPerPersonDay: 'Enter a number from 1 to 24, such as 7.5.',
    monthlyBudgetHours: 'Enter a number from 1 to 744, such as 120.',
  },
  summary: {
    none: 'Rounding, person-days, budget, language',
    nearest: 'Rounded to {{minutes}} min',
    up: 'Rounded up to {{minutes}} min',
    personDay: '{{hours}} h per person-day',
  },
  budget: {
    title: 'Budget {{hours}} h',
    remaining: '{{hours}} left',
    exceeded: '{{hours}} over',
  },
};
