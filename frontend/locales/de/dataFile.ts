export const dataFile = {
  problems: {
    tooLarge: 'Die Datei ist größer als {{maxMegabytes}} MB und lässt sich nicht importieren.',
    empty: 'Die Datei ist leer.',
    notJson: 'Das ist keine JSON-Datei. Wähle eine Datei, die du aus Monatsblatt exportiert hast.',
    truncated: 'Die Datei ist unvollständig oder beschädigt. Exportiere oder übertrage sie erneut.',
    otherFormat: 'Diese JSON-Datei ist kein Export aus Monatsblatt.',
    newerVersion:
      'Die Datei stammt aus einer neueren Version von Monatsblatt. Aktualisiere die App und versuche es erneut.',
    tooManyEntries: 'Die Datei enthält mehr als {{maxEntryCount}} Einträge.',
  },
  recordProblem: 'Die Datei enthält einen Fehler ({{location}}): {{cause}}',
  causes: {
    invalidValue: 'Der Wert fehlt oder ist ungültig.',
    danglingReference: 'Der Verweis führt zu einem Datensatz, der in der Datei fehlt.',
    inconsistentReference: 'Der Verweis führt zu einem Datensatz eines anderen Kunden.',
    duplicateId: 'Die ID kommt mehrfach vor.',
    duplicateSheet: 'Für diesen Kunden und Monat gibt es schon einen Nachweis.',
    endNotAfterStart: 'Das Ende liegt nicht nach dem Beginn.',
    longerThanDay: 'Der Eintrag ist länger als ein Tag.',
    breakTooLong: 'Die Pause ist länger als der Eintrag.',
  },
  records: {
    settings: 'Einstellungen',
    customers: 'Kunde Nr. {{number}}',
    projects: 'Projekt Nr. {{number}}',
    timeEntries: 'Eintrag Nr. {{number}}',
    runningTimer: 'laufender Timer',
    templates: 'Vorlage Nr. {{number}}',
    monthSheets: 'Nachweis Nr. {{number}}',
  },
  field: 'Feld „{{field}}“',
};
