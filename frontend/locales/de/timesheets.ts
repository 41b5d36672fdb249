export const timesheets = {
  total: 'Gesamt',
  submittedOf: '{{submittedCount}} von {{sheetCount}}',
  status: {
    recorded: 'Erfasst',
    exported: 'Exportiert',
    signed: 'Unterschrieben',
    submitted: 'Eingereicht',
  },
  statusLabel: 'Status: {{status}}',
  hints: {
    recorded: 'Als Nächstes: unten als PDF oder Excel exportieren.',
    submitted: 'Dieser Monat ist abgeschlossen.',
  },
  export: { pdf: 'PDF exportieren', xlsx: 'Excel exportieren' },
  formats: { pdf: 'PDF', xlsx: 'Excel' },
  mark: {
    signed: 'Als unterschrieben markieren',
    submitted: 'Als eingereicht markieren',
  },
  marked: {
    signed: 'Als unterschrieben markiert',
    submitted: 'Als eingereicht markiert',
  },
  skip: {
    title: 'Schritt überspringen?',
    notExported: 'Der Nachweis wurde noch nicht exportiert. Trotzdem auf „{{status}}“ setzen?',
    notSigned: 'Der Nachweis wurde noch nicht unterschrieben. Trotzdem auf „{{status}}“ setzen?',
    confirm: 'Überspringen',
  },
  reset: {
    button: 'Status zurücksetzen',
    title: 'Status zurücksetzen?',
    message:
      'Der Nachweis steht dann wieder auf „Erfasst“. Unterschriften werden entfernt, und es gelten die aktuellen Konditionen des Kunden.',
    confirm: 'Zurücksetzen',
    done: 'Status zurückgesetzt',
  },
  nameMissing: {
    title: 'Wie heißt du?',
    message: 'Dein Name steht als Auftragnehmer auf jedem Nachweis.',
  },
  empty: {
    title: 'Keine Nachweise in diesem Monat',
    message: 'Sobald du Zeit erfasst, bekommt jeder Kunde hier seinen Nachweis.',
  },
  pendingCount_one: '1 früherer Nachweis ist noch offen',
  pendingCount_other: '{{count}} frühere Nachweise sind noch offen',
  pending: {
    title: 'Offene Nachweise',
    emptyTitle: 'Alles eingereicht',
    emptyMessage: 'Aus früheren Monaten ist nichts mehr offen.',
  },
};
