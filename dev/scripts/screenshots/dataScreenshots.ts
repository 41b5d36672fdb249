import {
  combineSteps,
  EDGE_CASES,
  openTab,
  SAMPLE,
  tapButtons,
  type Screenshot,
  type Steps,
} from './screenshot';

const CSV_WITH_FINDINGS = `Datum;Kunde;Projekt;Beginn;Ende;Tätigkeit
12.03.2026;Kranich Logistik AG;Datenmigration;08:45;10:15;Schon vorhanden
11.03.2026;Hafenkontor GmbH;Webshop;09:00;12:30;Kickoff
14.02.2026;Nordlicht Energie GmbH;Kundenportal;22:00;01:00;Release
31.02.2026;Hafenkontor GmbH;Webshop;09:00;12:00;Falsches Datum`;
const CSV_WITH_QUESTIONS = `Date,Start,End
02/03/2026,09:00,12:00`;

const openSettings = openTab('Settings');
const openRestore = combineSteps(
  openSettings,
  tapButtons((t) => [t('backup.restore')]),
);
const openCsvImport = combineSteps(
  openSettings,
  tapButtons((t) => [t('csvReview.title')]),
);

function chooseTextFile(buttonKey: 'csvReview.choose' | 'backup.importJson', text: string): Steps {
  return (app) =>
    app.chooseFile(app.t(buttonKey), {
      name: 'Zeiten.csv',
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    });
}

export const DATA_SCREENSHOTS: Record<string, Screenshot> = {
  settings: { query: EDGE_CASES, steps: openSettings, height: 1500 },
  'settings-first-run': { steps: openSettings },
  'settings-backup-failed': {
    query: `${SAMPLE}&failures=cloudSignedOut`,
    steps: combineSteps(
      openSettings,
      tapButtons((t) => [t('backup.now')]),
    ),
  },
  profile: {
    query: SAMPLE,
    steps: combineSteps(openSettings, (app) => app.tap('Maria Mustermann')),
  },
  licenses: {
    steps: combineSteps(
      openSettings,
      tapButtons((t) => [t('settings.licenses')]),
    ),
  },
  'license-text': {
    steps: combineSteps(
      openSettings,
      tapButtons((t) => [t('settings.licenses'), 'Nunito']),
    ),
  },
  restore: { query: SAMPLE, steps: openRestore },
  'restore-empty': { steps: openRestore },
  'restore-signed-out': { query: 'failures=cloudSignedOut', steps: openRestore },
  'restore-download': {
    query: SAMPLE,
    steps: combineSteps(openRestore, (app) => app.tap(app.formatShortDay('2026-03-10'))),
  },
  'restore-confirm': {
    query: SAMPLE,
    steps: combineSteps(openRestore, (app) => app.tap(app.formatShortDay('2026-03-11'))),
  },
  'import-refused': {
    steps: chooseTextFile('backup.importJson', '{"format": "monatsblatt", "vers'),
  },
  'csv-start': { steps: openCsvImport },
  'csv-review': {
    query: SAMPLE,
    steps: combineSteps(openCsvImport, chooseTextFile('csvReview.choose', CSV_WITH_FINDINGS)),
    height: 1500,
  },
  'csv-questions': {
    query: SAMPLE,
    steps: combineSteps(
      openCsvImport,
      chooseTextFile('csvReview.choose', CSV_WITH_QUESTIONS),
      (app) => app.tap(app.formatShortDay('2026-03-02'), 'radio'),
    ),
  },
  'csv-refused': {
    steps: combineSteps(
      openCsvImport,
      chooseTextFile('csvReview.choose', 'Date,Client,Hours\n2026-03-02,Kranich,4'),
    ),
  },
  'recovery-restart': { query: 'scenario=unreadable-storage' },
  'recovery-choice': {
    query: 'scenario=unreadable-storage',
    steps: tapButtons((t) => [t('backup.recovery.stillFailing')]),
  },
  'newer-version': { query: 'scenario=newer-version' },
  crash: { query: 'scenario=crash' },
};
