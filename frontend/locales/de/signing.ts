export const signing = {
  sectionTitle: 'Unterschriften',
  sign: {
    freelancer: 'Selbst unterschreiben',
    customer: 'Kunden unterschreiben lassen',
  },
  signatureOf: {
    freelancer: 'Unterschrift Auftragnehmer',
    customer: 'Unterschrift Auftraggeber',
  },
  signerName: 'Vor- und Nachname',
  pad: 'Unterschriftenfeld',
  padHint: 'Mit dem Finger im Feld unterschreiben.',
  clear: 'Neu zeichnen',
  keep: 'Unterschrift merken',
  keepHint: 'Auf einen Nachweis kommt sie nur, wenn du tippst.',
  apply: 'Unterschreiben',
  saved: 'Unterschrieben. Das nächste PDF enthält die Unterschrift.',
  outdated: 'Der Nachweis hat sich geändert und muss neu unterschrieben werden.',
  errors: {
    empty: 'Bitte im Feld unterschreiben.',
  },
  remove: {
    freelancer: 'Deine Unterschrift entfernen',
    customer: 'Unterschrift des Kunden entfernen',
    title: 'Unterschrift entfernen?',
    message: 'Das PDF zeigt dann wieder eine leere Zeile.',
    confirm: 'Entfernen',
    done: 'Unterschrift entfernt',
  },
};
