import {
  combineSteps,
  EDGE_CASES,
  openTab,
  RUNNING,
  SAMPLE,
  tapButtons,
  type Screenshot,
  type Steps,
} from './screenshot';

const stopTimer = tapButtons((t) => [t('track.stop')]);
const openEntries = openTab('Entries');
const openNewEntry = combineSteps(
  openEntries,
  tapButtons((t) => [t('entries.add')]),
);
const openEntry = combineSteps(openEntries, (app) => app.tap(app.formatShortDay('2026-03-12')));

function searchFor(text: string): Steps {
  return async (app) => {
    await app.tap(app.t('entries.search.label'));
    await app.page.getByRole('searchbox').fill(text);
  };
}

export const TRACKING_SCREENSHOTS: Record<string, Screenshot> = {
  'track-first-run': { height: 1000 },
  'track-idle': { query: SAMPLE },
  'track-running': { query: RUNNING },
  'track-paused': { query: RUNNING, steps: tapButtons((t) => [t('track.pause')]) },
  'track-long-text': { query: EDGE_CASES, height: 1100 },
  'track-project-picker': {
    query: SAMPLE,
    steps: tapButtons((t) => [t('entries.fields.project')]),
  },
  'track-switch': {
    query: RUNNING,
    steps: tapButtons((t) => [
      t('track.startProject', { project: 'Datenmigration · Kranich Logistik AG' }),
    ]),
  },
  'stop-sheet': { query: RUNNING, steps: stopTimer },
  'stop-sheet-forgotten': { query: EDGE_CASES, steps: stopTimer, height: 1000 },
  'stop-sheet-save-failed': {
    query: `${RUNNING}&failures=fullDisk`,
    steps: tapButtons((t) => [t('track.stop'), t('common.save')]),
  },
  'stop-sheet-discard': {
    query: RUNNING,
    steps: tapButtons((t) => [t('track.stop'), t('common.discard')]),
  },
  'entries-empty': { steps: openEntries },
  entries: { query: SAMPLE, steps: openEntries },
  'entries-long-text': { query: EDGE_CASES, steps: openEntries },
  'entries-search': { query: SAMPLE, steps: combineSteps(openEntries, searchFor('import')) },
  'entries-search-empty': { query: SAMPLE, steps: combineSteps(openEntries, searchFor('xyz')) },
  'month-picker': {
    query: SAMPLE,
    steps: combineSteps(openEntries, (app) => app.tap(app.formatMonth('2026-03'))),
  },
  'entry-new': { query: SAMPLE, steps: openNewEntry },
  'entry-invalid': {
    query: SAMPLE,
    steps: combineSteps(openNewEntry, (app) => app.fillField(app.t('entries.fields.break'), '500')),
  },
  'entry-time-picker': {
    query: SAMPLE,
    steps: combineSteps(
      openNewEntry,
      tapButtons((t) => [t('entries.fields.start')]),
    ),
  },
  'entry-long-text': { query: EDGE_CASES, steps: openEntry, height: 950 },
  'entry-menu': {
    query: SAMPLE,
    steps: combineSteps(
      openEntry,
      tapButtons((t) => [t('common.moreActions')]),
    ),
  },
  'entry-overlap': {
    query: SAMPLE,
    steps: combineSteps(
      openEntry,
      tapButtons((t) => [t('common.moreActions'), t('entries.duplicate'), t('common.save')]),
    ),
  },
  'entry-unsaved': {
    query: SAMPLE,
    steps: combineSteps(
      openEntry,
      tapButtons((t) => [
        t('common.modes.onsite'),
        t('entries.breakOf', { minutes: 15 }),
        t('common.back'),
      ]),
    ),
  },
};
