export const track = {
  start: 'Start',
  stop: 'Stopp',
  pause: 'Pause',
  resume: 'Fortsetzen',
  startProject: '{{project}} starten',
  runningSince: 'Läuft seit {{time}}',
  pausedSince: 'Pausiert seit {{time}}',
  thisWeek: 'Diese Woche',
  recent: 'Zuletzt verwendet',
  forgotten: 'Timer vergessen? Stoppe ihn und korrigiere das Ende.',
  firstRun: {
    title: 'Lege einen Kunden an, um loszulegen',
    message: 'Danach genügt ein Tippen. Am Monatsende ist dein Leistungsnachweis fertig.',
    privacy: 'Ohne Konto. Deine Daten bleiben auf dem Gerät.',
    existingData: 'Du hast schon Daten?',
  },
  noProject: {
    title: 'Kein aktives Projekt',
    message: 'Lege einen Kunden an oder stelle unter „Kunden“ ein Projekt wieder her.',
  },
  alreadyRunning: {
    title: 'Ein Timer läuft schon',
    message: 'Möchtest du „{{current}}“ stoppen und danach „{{next}}“ starten?',
    confirm: 'Stoppen und wechseln',
  },
  stopSheet: {
    title: 'Zeit speichern',
    startDate: 'Startdatum',
    endDate: 'Enddatum',
    forgotten:
      'Der Timer lief länger als 12 Stunden. Hast du ihn vergessen? Dann korrigiere das Ende.',
    clockWrong:
      'Die Uhr des Geräts steht vor dem Start des Timers. Bitte trage Beginn und Ende ein.',
    split: 'Wird um Mitternacht in {{entryCount}} Einträge geteilt.',
  },
  discard: {
    title: 'Zeit verwerfen?',
    message: 'Der Timer wird beendet und die Zeit nicht gespeichert.',
    confirm: 'Zeit verwerfen',
    done: 'Zeit verworfen',
  },
};
