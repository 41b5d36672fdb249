import {
  combineSteps,
  EDGE_CASES,
  openTab,
  OTHER_SAMPLE_CUSTOMER,
  SAMPLE,
  SAMPLE_CUSTOMER,
  tapButtons,
  type Screenshot,
  type Steps,
} from './screenshot';

const openCustomers = openTab('Customers');
const openCustomer = combineSteps(openCustomers, (app) => app.tap(SAMPLE_CUSTOMER));
const openLongCustomer = combineSteps(openCustomers, ({ page }) =>
  page.getByRole('button', { name: /^Arbeitsgemeinschaft/ }).click(),
);
const openSourceDialog = combineSteps(
  openCustomer,
  tapButtons((t) => [t('template.photograph')]),
);
const pickPhoto = combineSteps(openSourceDialog, (app) =>
  app.chooseFile(app.t('template.source.library'), 'frontend/assets/icon.png'),
);
const uploadPhoto = combineSteps(
  pickPhoto,
  tapButtons((t) => [t('template.consent.accept')]),
);
const reviewPhoto = combineSteps(uploadPhoto, (app) =>
  app.waitForText(app.t('template.reviewTitle')),
);
const goOffline: Steps = ({ page }) => page.context().setOffline(true);

export const CUSTOMER_SCREENSHOTS: Record<string, Screenshot> = {
  'customers-empty': { steps: openCustomers },
  customers: { query: EDGE_CASES, steps: openCustomers },
  'customer-new': { steps: tapButtons((t) => [t('customers.add'), t('common.save')]) },
  'customer-edit': { query: SAMPLE, steps: openCustomer },
  'customer-long-text': { query: EDGE_CASES, steps: openLongCustomer, height: 1000 },
  'customer-delete-blocked': {
    query: SAMPLE,
    steps: combineSteps(
      openCustomers,
      tapButtons((t) => [OTHER_SAMPLE_CUSTOMER, t('common.moreActions'), t('common.delete')]),
    ),
  },
  'customer-terms': {
    query: EDGE_CASES,
    steps: combineSteps(
      openLongCustomer,
      tapButtons((t) => [t('terms.title')]),
    ),
  },
  'project-edit': {
    query: SAMPLE,
    steps: combineSteps(openCustomer, (app) => app.tap('Kundenportal')),
  },
  'template-offline': { query: SAMPLE, steps: combineSteps(openCustomer, goOffline), height: 900 },
  'template-source': { query: SAMPLE, steps: openSourceDialog },
  'template-camera-denied': {
    query: `${SAMPLE}&failures=cameraDenied`,
    steps: combineSteps(
      openSourceDialog,
      tapButtons((t) => [t('template.source.camera')]),
    ),
  },
  'template-consent': { query: SAMPLE, steps: pickPhoto },
  'template-upload': {
    query: SAMPLE,
    steps: combineSteps(
      ({ page }) => page.route('**/extract-template', () => undefined),
      uploadPhoto,
    ),
  },
  'template-failed': { query: `${SAMPLE}&failures=extractionFails`, steps: uploadPhoto },
  'template-review': { query: SAMPLE, steps: reviewPhoto, height: 2100 },
  'template-standard': {
    query: SAMPLE,
    steps: combineSteps(
      openCustomer,
      tapButtons((t) => [t('template.standard')]),
    ),
  },
  'preview-template': {
    query: SAMPLE,
    steps: combineSteps(
      reviewPhoto,
      tapButtons((t) => [t('common.save'), t('common.back')]),
      openTab('Timesheets'),
      (app) => app.tap(SAMPLE_CUSTOMER),
    ),
  },
};
