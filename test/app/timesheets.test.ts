import type { SheetStatus } from '@/models/monthSheet';

import { screen } from '@testing-library/react-native';

import {
  fillField,
  getControl,
  openPreview,
  openTab,
  pickOption,
  queryControl,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { launchApp } from '@test/support/app/launchApp';
import {
  buildAppData,
  buildEntry,
  buildMonthSheet,
  buildOtherCustomerEntry,
  buildSettings,
  buildTwoCustomerData,
} from '@test/support/builders';

async function openSheetWithStatus(status: SheetStatus) {
  const device = await launchApp(
    buildAppData({ timeEntries: [buildEntry()], monthSheets: [buildMonthSheet({ status })] }),
  );
  await openPreview();
  return device;
}

describe('Timesheets', () => {
  it('shows a card only for customers with entries or a status', async () => {
    await launchApp(buildTwoCustomerData({ timeEntries: [buildEntry()] }));

    await openTab('Timesheets');

    expect(getControl('Nordlicht Energie GmbH, 8.00 h, Recorded')).toBeOnTheScreen();
    expect(queryControl('Kranich Logistik AG')).toBeNull();
  });

  it('jumps to a month of another year through the picker', async () => {
    await launchApp(
      buildAppData({ timeEntries: [buildEntry({ date: '2025-07-01', end: '10:00' })] }),
    );
    await openTab('Timesheets');

    await tapInOrder('March 2026', 'Previous year', 'July 2025');

    expect(getControl('Nordlicht Energie GmbH, 1.00 h')).toBeOnTheScreen();
  });

  it("counts past months' unsubmitted sheets on the tab", async () => {
    const timeEntries = ['2025-12-10', '2026-01-12', '2026-02-10', '2026-03-10'].map((date) =>
      buildEntry({ date }),
    );

    await launchApp(
      buildAppData({
        timeEntries,
        monthSheets: [buildMonthSheet({ month: '2025-12', status: 'submitted' })],
      }),
    );

    expect(getControl('Timesheets', 'tab')).toHaveAccessibleName(
      'Timesheets, 2 earlier timesheets are still open',
    );
  });

  it('leads to an open sheet of an earlier month', async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry({ date: '2026-01-12' })] }));
    await openTab('Timesheets');

    await tapInOrder('1 earlier timesheet is still open', 'Nordlicht Energie GmbH');

    expect(getControl('Monday, 12 January, Start 09:00')).toBeOnTheScreen();
  });

  it("shows a year's hours by month and customer, and the remote share", async () => {
    const timeEntries = [
      buildEntry({ end: '15:00' }),
      buildOtherCustomerEntry({ date: '2026-01-12', end: '11:00', mode: 'onsite' }),
    ];
    await launchApp(buildTwoCustomerData({ timeEntries }));
    await openTab('Timesheets');

    await tap('Year overview');

    expect(screen.getByLabelText('Total 8.00 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remote share 75%')).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: 'January 2026, 2.00 h, Kranich Logistik AG 2.00' }),
    ).toBeOnTheScreen();
  });
});

describe('Timesheet preview', () => {
  it.each([
    ['exported', 'Mark signed', 'Signed'],
    ['signed', 'Mark submitted', 'Submitted'],
  ] as const)(
    'moves a sheet that is %s on without a question',
    async (status, button, expectedStatus) => {
      await openSheetWithStatus(status);

      await tap(button);

      expect(screen.getByLabelText(`Status: ${expectedStatus}`)).toBeOnTheScreen();
    },
  );

  it('asks before skipping a step', async () => {
    await openSheetWithStatus('recorded');

    await tap('Mark signed');
    expect(screen.getByText(/hasn't been exported yet/)).toBeOnTheScreen();
    await tap('Skip');

    expect(screen.getByLabelText('Status: Signed')).toBeOnTheScreen();
  });

  it('resets the status after a confirmation', async () => {
    await openSheetWithStatus('submitted');

    await tapInOrder('Reset status', 'Reset');

    expect(screen.getByLabelText('Status: Recorded')).toBeOnTheScreen();
  });

  it('leaves a signed sheet signed when it is exported again', async () => {
    const device = await openSheetWithStatus('signed');

    await tap('Export PDF');

    expect(device.sharedFiles).toHaveLength(1);
    expect(screen.getByLabelText('Status: Signed')).toBeOnTheScreen();
  });

  it('keeps the status if the file cannot be created', async () => {
    const device = await openSheetWithStatus('recorded');
    device.state.isPrintingBroken = true;

    await tap('Export PDF');

    expect(screen.getByText(/Couldn't create the file/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Status: Recorded')).toBeOnTheScreen();
  });

  it('asks for a missing name and then exports with it', async () => {
    const device = await launchApp(
      buildAppData({
        settings: buildSettings({ freelancerName: '' }),
        timeEntries: [buildEntry()],
      }),
    );
    await openPreview();

    await tap('Export PDF');
    expect(device.sharedFiles).toEqual([]);
    await fillField('Your name', 'Erika Beispiel');
    await tap('Continue');

    expect(device.printedDocuments[0]?.html).toContain('Erika Beispiel');
  });

  it('adds an entry on an empty day', async () => {
    await openSheetWithStatus('recorded');

    await tapInOrder('Monday, 2 March', 'Save');

    expect(getControl('Monday, 2 March')).toHaveAccessibleName(/Remote 8.00/);
  });

  it("edits a day's entry", async () => {
    await openSheetWithStatus('recorded');

    await tapInOrder('Tuesday, 10 March', '09:00–17:00', 'On-site', 'Save');

    expect(getControl('Tuesday, 10 March')).toHaveAccessibleName(/On-site 8.00/);
  });

  it('names the holidays of the federal state chosen in Settings', async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openTab('Settings');

    await pickOption('Public holidays', 'Berlin');
    await openPreview();

    expect(getControl('Sunday, 8 March')).toHaveAccessibleName(/Women's Day/);
  });
});
