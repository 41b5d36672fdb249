export const csvImport = {
  fallbackProjectName: 'Allgemein',
  or: ' oder ',
  problems: {
    fileTooLarge: 'Die Datei ist größer als {{megabytes}} MB. Exportiere einen kürzeren Zeitraum.',
    tooManyEntries:
      'Die Datei enthält mehr als {{limit}} Einträge. Exportiere einen kürzeren Zeitraum.',
    notUtf8:
      'Die Datei ist kein UTF-8-Text, Umlaute kämen falsch an. Wähle in Excel „Speichern unter“ und dort „CSV UTF-8“, in Numbers oder LibreOffice die Codierung „Unicode (UTF-8)“.',
    noEntries: 'Die Datei enthält keine Zeile mit Arbeitszeit. Prüfe den exportierten Zeitraum.',
    noHeader:
      'Die Datei hat keine erkennbare Kopfzeile. Nenne die Spalten „Datum“, „Beginn“ und „Ende“ und trenne sie mit Komma, Semikolon oder Tabulator.',
    noDateColumn: 'Die Datei enthält kein Datum. Ergänze eine Spalte „Datum“.',
    noTimeColumns:
      'Der Datei fehlen Start- und Endzeiten, wie bei Exporten aus Harvest. Ein Leistungsnachweis braucht beide. Exportiere einen detaillierten Bericht oder ergänze die Spalten „Beginn“ und „Ende“.',
    repeatedColumn:
      'Die Spalte „{{columnName}}“ wiederholt eine andere. Behalte je eine Spalte für Beginn, Ende und Pause und schreibe jeden Arbeitsblock in eine eigene Zeile.',
    unsupportedBreakColumn:
      'Die Spalte „{{columnName}}“ lässt sich nicht als Pause lesen. Trage die Länge der Pause in eine Spalte „Pause“ ein.',
    tooManyQuoteErrors:
      'Ab Zeile {{lineNumber}} sind viele Anführungszeichen falsch gesetzt. Exportiere die Datei noch einmal als CSV.',
    mixedDateOrders:
      'Das Datum „{{value}}“ in Zeile {{lineNumber}} ordnet Tag und Monat anders als die Zeilen davor. Schreibe alle Datumsangaben gleich, zum Beispiel 17.02.2025.',
    dateOrderRequired:
      'Die Reihenfolge von Tag und Monat ist unklar: „{{value}}“ in Zeile {{lineNumber}} kann {{dates}} bedeuten. Gib an, was gemeint ist.',
    userRequired:
      'Die Datei enthält Zeiten mehrerer Personen: {{users}}. Gib an, wessen Zeilen du importieren willst.',
    customerRequired:
      'Die Datei enthält Zeilen ohne Kunden. Gib an, zu welchem Kunden sie gehören.',
    invalidCustomerName: 'Gib einen Kundennamen mit 1 bis {{maxNameLength}} Zeichen ein.',
  },
  rowErrors: {
    unbalancedQuotes: 'Ein Anführungszeichen fehlt oder steht an der falschen Stelle.',
    wrongCellCount:
      'Die Spalten passen nicht zur Kopfzeile. Prüfe die Trennzeichen und setze Text, der eines enthält, in Anführungszeichen.',
    missingDate: 'Das Datum fehlt.',
    missingStart: 'Der Beginn fehlt.',
    missingEnd: 'Das Ende fehlt.',
    missingUser: 'Die Zeile nennt keine Person.',
    invalidDate: '„{{value}}“ ist kein gültiges Datum. Schreibe es wie 17.02.2025.',
    serialDate:
      '„{{value}}“ ist eine Zahl und kein Datum. Formatiere die Spalte in deiner Tabelle als Datum.',
    invalidTime: '„{{value}}“ ist keine eindeutige Uhrzeit. Schreibe sie wie 08:30.',
    timeDoesNotExist: 'Die Uhrzeit {{value}} gibt es an diesem Tag wegen der Zeitumstellung nicht.',
    equalTimes: 'Beginn und Ende sind gleich.',
    endBeforeStart: 'Das Ende liegt vor dem Beginn.',
    tooManyDays: 'Der Eintrag dauert länger als {{maxDayCount}} Tage. Prüfe das Enddatum.',
    invalidBreak: '„{{value}}“ ist keine gültige Pause. Schreibe sie wie 30 oder 0:30.',
    ambiguousBreak:
      'Die Pause „{{value}}“ kann Stunden oder Minuten bedeuten. Schreibe sie wie 0:30 oder nenne die Spalte „Pause (Std.)“, wenn sie Stunden enthält.',
    breakTooLong: 'Die Pause „{{value}}“ ist länger als die Arbeitszeit an diesem Tag.',
    bothModes: 'Die Zeile enthält Stunden remote und vor Ort. Teile sie in zwei Zeilen auf.',
    descriptionTooLong: 'Die Beschreibung ist länger als {{maxDescriptionLength}} Zeichen.',
    nameTooLong: 'Der Name „{{value}}“ ist länger als {{maxNameLength}} Zeichen.',
  },
  rowWarnings: {
    endsNextDay: 'Das Ende {{value}} liegt vor dem Beginn und zählt deshalb zum nächsten Tag.',
    durationDiffers:
      'Die Dauer „{{value}}“ passt nicht zu Beginn, Ende und Pause. Importiert werden die Uhrzeiten.',
    shortBreak:
      'Die Pause „{{value}}“ zählt als Minuten. Nenne die Spalte „Pause (Std.)“, wenn sie Stunden enthält.',
    unknownMode: '„{{value}}“ ist weder „Remote“ noch „Vor Ort“. Es gilt die Vorgabe des Projekts.',
  },
};
