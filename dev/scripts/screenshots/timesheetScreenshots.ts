import {
  combineSteps,
  EDGE_CASES,
  openTab,
  SAMPLE,
  SAMPLE_CUSTOMER,
  tapButtons,
  type Screenshot,
  type Steps,
} from './screenshot';

const openTimesheets = openTab('Timesheets');
const openLastMonth = combineSteps(
  openTimesheets,
  tapButtons((t) => [t('common.previousMonth')]),
);
const openPreview = combineSteps(openLastMonth, (app) => app.tap(SAMPLE_CUSTOMER));
const openYear = combineSteps(
  openTimesheets,
  tapButtons((t) => [t('year.title')]),
);

const drawSignature: Steps = async ({ page, t }) => {
  const pad = await page.getByRole('img', { name: t('signing.pad') }).boundingBox();
  if (!pad) throw new Error('The signature pad is not visible');
  await page.mouse.move(pad.x + 40, pad.y + 80);
  await page.mouse.down();
  for (let step = 0; step < 60; step++) {
    const amplitude = 42 - step * 0.5;
    await page.mouse.move(
      pad.x + 44 + step * 4 + 14 * Math.sin(step * 0.6),
      pad.y + 72 + amplitude * Math.cos(step * 0.6),
    );
  }
  await page.mouse.up();
};

const openCustomerSignature = combineSteps(
  openPreview,
  tapButtons((t) => [t('signing.sign.customer')]),
  (app) => app.fillField(app.t('signing.signerName'), 'Erika Musterfrau'),
  drawSignature,
);

export const TIMESHEET_SCREENSHOTS: Record<string, Screenshot> = {
  'timesheets-empty': { steps: openTimesheets },
  timesheets: { query: SAMPLE, steps: openLastMonth },
  'timesheets-long-text': { query: EDGE_CASES, steps: openTimesheets, height: 1000 },
  'pending-sheets': {
    query: EDGE_CASES,
    steps: combineSteps(
      openTimesheets,
      tapButtons((t) => [t('timesheets.pendingCount', { count: 2 })]),
    ),
  },
  preview: { query: SAMPLE, steps: openPreview },
  'preview-day': {
    query: SAMPLE,
    steps: combineSteps(openPreview, (app) => app.tap(app.formatLongDay('2026-02-03'))),
  },
  'preview-skip-step': {
    query: SAMPLE,
    steps: combineSteps(
      openPreview,
      tapButtons((t) => [t('timesheets.mark.submitted')]),
    ),
  },
  'preview-month-check': {
    query: EDGE_CASES,
    steps: combineSteps(
      openTimesheets,
      ({ page }) => page.getByRole('button', { name: /^Arbeitsgemeinschaft/ }).click(),
      tapButtons((t) => [t('monthCheck.showAll')]),
    ),
    height: 1600,
  },
  'preview-signed': {
    query: SAMPLE,
    steps: combineSteps(
      openCustomerSignature,
      tapButtons((t) => [t('signing.apply')]),
    ),
    height: 2250,
  },
  'preview-name-missing': {
    query: SAMPLE,
    steps: combineSteps(
      openTab('Settings'),
      (app) => app.tap('Maria Mustermann'),
      (app) => app.fillField(app.t('settings.profile.name'), ''),
      tapButtons((t) => [t('common.save')]),
      openPreview,
      tapButtons((t) => [t('timesheets.export.pdf')]),
    ),
  },
  'signature-freelancer': {
    query: SAMPLE,
    steps: combineSteps(
      openPreview,
      tapButtons((t) => [t('signing.sign.freelancer')]),
    ),
  },
  'signature-customer': { query: SAMPLE, steps: openCustomerSignature },
  year: {
    query: 'scenario=large',
    steps: combineSteps(
      openYear,
      tapButtons((t) => [t('common.previousYear')]),
    ),
    height: 1000,
  },
  'year-empty': { steps: openYear },
};
