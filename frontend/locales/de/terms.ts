export const terms = {
  sectionTitle: 'Vertrag',
  title: 'Konditionen',
  saved: 'Konditionen gespeichert',
  off: 'Aus',
  billing: 'Abrechnung',
  billingHint:
    'Bereits exportierte Nachweise behalten ihre Zahlen, bis du ihren Status zurücksetzt.',
  rounding: 'Rundung',
  roundingHint: 'Gilt je Tag und Arbeitsort. Deine Einträge behalten die echten Zeiten.',
  minutes: 'Auf {{minutes}} Minuten',
  modes: {
    nearest: 'Kaufmännisch',
    up: 'Aufrunden',
  },
  hoursPerPersonDay: 'Stunden pro Personentag',
  personDayHint: 'Ergänzt die Summe um Personentage.',
  other: 'Budget und Sprache',
  monthlyBudget: 'Monatsbudget in Stunden',
  budgetHint: 'Nur für dich sichtbar, nicht auf dem Nachweis.',
  sheetLanguage: 'Sprache des Nachweises',
  errors: {
    hoursPerPersonDay: 'Gib eine Zahl von 1 bis 24 ein, zum Beispiel 7,5.',
    monthlyBudgetHours: 'Gib eine Zahl von 1 bis 744 ein, zum Beispiel 120.',
  },
  summary: {
    none: 'Rundung, Personentage, Budget, Sprache',
    nearest: 'Auf {{minutes}} Min. gerundet',
    up: 'Auf {{minutes}} Min. aufgerundet',
    personDay: '{{hours}} Std. pro Personentag',
  },
  budget: {
    title: 'Budget {{hours}} Std.',
    remaining: '{{hours}} übrig',
    exceeded: '{{hours}} darüber',
  },
};
