import type { year as german } from '../de/year';

export const year: typeof german = {
  title: 'Year overview',
  remoteShare: 'Remote share',
  percent: '{{percent}}%',
  perMonth: 'Hours per month',
  perCustomer: 'Hours per customer',
  perMode: 'Work mode',
  emptyTitle: 'No hours this year',
  emptyMessage: 'Choose another year above.',
};
