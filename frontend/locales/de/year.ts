export const year = {
  title: 'Jahresübersicht',
  remoteShare: 'Remote-Anteil',
  percent: '{{percent}} %',
  perMonth: 'Stunden pro Monat',
  perCustomer: 'Stunden pro Kunde',
  perMode: 'Arbeitsort',
  emptyTitle: 'Keine Stunden in diesem Jahr',
  emptyMessage: 'Wähle oben ein anderes Jahr.',
};
