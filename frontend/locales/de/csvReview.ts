export const csvReview = {
  title: 'Einträge importieren (CSV)',
  intro: {
    title: 'Bring deine Zeiten mit',
    message:
      'Wähle einen CSV-Export aus Toggl, Clockify, Kimai oder einer Tabelle mit Datum, Beginn und Ende. Du siehst alles, bevor es importiert wird.',
  },
  choose: 'Datei wählen',
  chooseAnother: 'Andere Datei wählen',
  checking: 'Datei wird geprüft',
  questions: {
    dateOrder: 'Welcher Tag ist mit „{{value}}“ in Zeile {{lineNumber}} gemeint?',
    user: 'Die Datei enthält mehrere Personen. Wessen Zeiten möchtest du übernehmen?',
    customer_one: '1 Zeile nennt keinen Kunden. Zu wem gehört sie?',
    customer_other: '{{count}} Zeilen nennen keinen Kunden. Zu wem gehören sie?',
  },
  figures: {
    new: 'Neu',
    duplicates: 'Doppelt',
    unreadable: 'Unlesbar',
  },
  duplicatesSkipped_one: '1 Eintrag ist schon vorhanden und wird übersprungen.',
  duplicatesSkipped_other: '{{text}} Einträge sind schon vorhanden und werden übersprungen.',
  groups: {
    unreadable: 'Wird nicht importiert',
    resets: 'Status wird zurückgesetzt',
    hours: 'Stunden pro Kunde und Monat',
    created: 'Wird angelegt',
    warnings: 'Wird importiert, bitte prüfen',
  },
  line: 'Zeile {{lineNumber}}',
  projectOf: 'Neues Projekt für {{customer}}',
  overlap: '{{times}} am {{date}} überschneidet sich mit {{otherTimes}} für {{customer}}.',
  resetWarning_one:
    '1 Nachweis ist schon exportiert. Der Import setzt ihn auf „Erfasst“ zurück und entfernt Unterschriften.',
  resetWarning_other:
    '{{count}} Nachweise sind schon exportiert. Der Import setzt sie auf „Erfasst“ zurück und entfernt Unterschriften.',
  import: 'Importieren',
  importAnyway: 'Trotzdem importieren',
  done_one: '1 Eintrag importiert',
  done_other: '{{text}} Einträge importiert',
};
