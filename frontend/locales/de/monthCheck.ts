export const monthCheck = {
  title_one: '1 Hinweis zu diesem Monat',
  title_other: '{{count}} Hinweise zu diesem Monat',
  findings: {
    timerRunning: 'Ein Timer läuft noch',
    overlap: 'Einträge überschneiden sich',
    surplusBreak: 'Mehr als eine automatische Pause',
    zeroWorked: 'Automatische Pause ergibt 0 Stunden',
    longDay: 'Mehr als 12 Stunden',
  },
  timerHint: 'Seine Zeit fehlt im Nachweis.',
  pair: '{{times}} und {{otherTimes}}',
  removeBreak: 'Pause entfernen',
  breakRemoved: 'Pause entfernt',
  showAll: 'Alle anzeigen',
};
