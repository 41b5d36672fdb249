import { screen } from '@testing-library/react-native';

import {
  drawSignature,
  fillField,
  openCustomer,
  openPreview,
  setSwitch,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { launchApp, readStoredData } from '@test/support/app/launchApp';
import { buildAppData, buildEntry, buildMonthSheet, buildSettings } from '@test/support/builders';

const SAVED_PATH = 'M10 10L10 10Q10 10 20 20Q30 30 40 40Q50 50 60 60Q70 70 80 80';

async function openExportedSheet(savedSignaturePath?: string) {
  const device = await launchApp(
    buildAppData({
      settings: buildSettings({ savedSignaturePath }),
      timeEntries: [buildEntry()],
      monthSheets: [buildMonthSheet()],
    }),
  );
  await openPreview();
  return device;
}

async function signAsCustomer() {
  await tap('Let the customer sign');
  await fillField('Full name', 'Erika Beispiel');
  await drawSignature();
  await tap('Sign');
}

describe('signing', () => {
  it('shows the customer the totals before they sign', async () => {
    await openExportedSheet();

    await tap('Let the customer sign');

    expect(screen.getByLabelText('Total 8.00')).toBeOnTheScreen();
  });

  it('moves the status to signed when the customer signs', async () => {
    await openExportedSheet();

    await signAsCustomer();

    expect(screen.getByLabelText('Status: Signed')).toBeOnTheScreen();
    expect(screen.getByText('Customer · Erika Beispiel · 12 Mar 2026')).toBeOnTheScreen();
  });

  it("asks before the customer's signature skips the export", async () => {
    const device = await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openPreview();

    await signAsCustomer();

    expect(screen.getByText('Skip a step?')).toBeOnTheScreen();
    expect((await readStoredData(device)).monthSheets).toEqual([]);
  });

  it('refuses an empty pad', async () => {
    await openExportedSheet();

    await tapInOrder('Sign it yourself', 'Sign');

    expect(screen.getByText('Please sign in the box.')).toBeOnTheScreen();
  });

  it("keeps the freelancer's signature for reuse on request", async () => {
    const device = await openExportedSheet();
    await tap('Sign it yourself');

    await drawSignature();
    await setSwitch('Keep my signature', true);
    await tap('Sign');

    const { settings, monthSheets } = await readStoredData(device);
    expect(settings.savedSignaturePath).toMatch(/^M20 20/);
    expect(monthSheets).toMatchObject([
      { status: 'exported', freelancerSignature: { path: settings.savedSignaturePath } },
    ]);
  });

  it('prints a kept signature only after an explicit tap', async () => {
    const device = await openExportedSheet(SAVED_PATH);

    await tapInOrder('Export PDF', 'Sign it yourself', 'Sign', 'Export PDF');

    expect(device.printedDocuments.map(({ html }) => html.includes(SAVED_PATH))).toEqual([
      false,
      true,
    ]);
  });

  it('leaves a signature out, and says so, once the content has changed', async () => {
    const device = await openExportedSheet(SAVED_PATH);
    await tapInOrder('Sign it yourself', 'Sign', 'Back');
    await openCustomer();
    await fillField('Contact or reference', 'Order 77');
    await tap('Save');

    await openPreview();
    await tap('Export PDF');

    expect(
      screen.getByText('The timesheet has changed and needs signing again.'),
    ).toBeOnTheScreen();
    expect(device.printedDocuments[0]?.html).not.toContain(SAVED_PATH);
  });

  it('removes the signatures on a reset', async () => {
    await openExportedSheet();
    await signAsCustomer();

    await tapInOrder('Reset status', 'Reset');

    expect(screen.queryByRole('img', { name: "Customer's signature" })).toBeNull();
  });

  it('removes one signature after a confirmation', async () => {
    const device = await openExportedSheet(SAVED_PATH);
    await tapInOrder('Sign it yourself', 'Sign');

    await tapInOrder('Remove your signature', 'Remove');

    expect((await readStoredData(device)).monthSheets[0]?.freelancerSignature).toBeUndefined();
  });
});
