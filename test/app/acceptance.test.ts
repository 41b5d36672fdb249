import { screen } from '@testing-library/react-native';

import { createPickedDocument } from '@test/support/app/fakeDevice';
import {
  getControl,
  openCustomer,
  openEntry,
  openPreview,
  openTab,
  pickDateOrTime,
  setSwitch,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import {
  launchApp,
  launchOnDevice,
  quitApp,
  readStoredData,
  setClock,
} from '@test/support/app/launchApp';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildMonthSheet,
  buildTemplate,
  buildTimer,
  TEMPLATE_ID,
} from '@test/support/builders';
import { findWorkbookRow } from '@test/support/readWorkbook';

const BOTH_MODES_DAY = [
  buildEntry({ start: '09:00', end: '12:00', mode: 'remote' }),
  buildEntry({ start: '13:00', end: '17:00', mode: 'onsite', breakMinutes: 30 }),
];

describe('acceptance checks', () => {
  it('1: a fresh install prompts for a customer and disables Start', async () => {
    await launchApp();

    expect(screen.getByText('Add a customer to start tracking')).toBeOnTheScreen();
    expect(getControl('Start')).toBeDisabled();
  });

  it('2: a two-minute run with a blank break gets the automatic break, capped', async () => {
    const device = await launchApp(buildAppData(), { now: '2026-03-12T09:00' });

    await tap('Start');
    await setClock(device, '2026-03-12T09:02');
    await tapInOrder('Stop', 'Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { start: '09:00', end: '09:02', breakMinutes: 2, breakAuto: true },
    ]);
  });

  it('3: with auto-break off, a four-hour run has no break and 4.00 hours', async () => {
    const device = await launchApp(buildAppData({ runningTimer: buildTimer('2026-03-12T09:00') }), {
      now: '2026-03-12T13:00',
    });
    await openTab('Settings');
    await setSwitch('Automatic break', false);

    await openTab('Track');
    await tapInOrder('Stop', 'Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { breakMinutes: 0, breakAuto: false },
    ]);
    expect(screen.getByLabelText('Today 4.00 h')).toBeOnTheScreen();
  });

  it('4: two entries of one day make one row with both modes', async () => {
    await launchApp(buildAppData({ timeEntries: BOTH_MODES_DAY }));

    await openPreview();

    expect(getControl('Tuesday, 10 March')).toHaveAccessibleName(
      'Tuesday, 10 March, Start 09:00, End 17:00, Break 0:30, Remote 3.00, On-site 3.50',
    );
  });

  it('5: February 2025 has 28 rows, totals and a signature area', async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry({ date: '2025-02-03' })] }), {
      now: '2025-02-20T09:00',
    });

    await openPreview();

    expect(screen.getAllByRole('button', { name: /^\w+day, \d+ February/ })).toHaveLength(28);
    expect(screen.getByLabelText('Total 8.00')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Place, date/)).toHaveLength(2);
  });

  it('6: Export PDF shares a PDF and sets the status to exported', async () => {
    const device = await launchApp(buildAppData({ timeEntries: BOTH_MODES_DAY }));

    await openPreview();
    await tap('Export PDF');

    expect(device.sharedFiles).toMatchObject([
      { fileName: 'Timesheet_2026-03_Nordlicht-Energie-GmbH_Maria-Mustermann.pdf' },
    ]);
    expect(device.printedDocuments[0]?.html).toContain('6.50');
    expect(screen.getByLabelText('Status: Exported')).toBeOnTheScreen();
  });

  it('6: Export Excel shares an xlsx file with the same totals', async () => {
    const device = await launchApp(buildAppData({ timeEntries: BOTH_MODES_DAY }));

    await openPreview();
    await tap('Export Excel');

    const [file] = device.sharedFiles;
    expect(file?.fileName).toMatch(/\.xlsx$/);
    expect(findWorkbookRow(file?.content as Uint8Array, 'hours on 1 working day')).toEqual(
      expect.arrayContaining(['3.00', '3.50', '6.50']),
    );
    expect(screen.getByLabelText('Status: Exported')).toBeOnTheScreen();
  });

  it('7: editing an entry of a signed month warns and resets the status', async () => {
    const device = await launchApp(
      buildAppData({
        timeEntries: [buildEntry()],
        monthSheets: [buildMonthSheet({ status: 'signed' })],
      }),
    );
    await openEntry();

    await pickDateOrTime('End', '18:00');
    await tap('Save');
    expect(screen.getByText(/March 2026 timesheet .* is marked “Signed”/)).toBeOnTheScreen();
    await tap('Save anyway');

    expect(await readStoredData(device)).toMatchObject({
      timeEntries: [{ end: '18:00' }],
      monthSheets: [],
    });
    await openTab('Timesheets');
    expect(getControl('Nordlicht Energie GmbH, 9.00 h, Recorded')).toBeOnTheScreen();
  });

  it('8: offline, Photograph template is disabled with a note', async () => {
    await launchApp(buildAppData(), { isOnline: false });

    await openCustomer();

    expect(getControl('Photograph template')).toBeDisabled();
    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  });

  it('9: declining consent makes no request and saves no template', async () => {
    const device = await launchApp(buildAppData());
    await openCustomer();

    await tapInOrder('Photograph template', 'Take a photo', 'Decline');

    expect(device.services.templateExtractor.requests).toEqual([]);
    expect(await readStoredData(device)).toEqual(buildAppData());
  });

  it('10: the timer counts the minutes during which the app was closed', async () => {
    const device = await launchApp(buildAppData(), { now: '2026-03-12T09:00' });
    await tap('Start');

    quitApp();
    device.state.now = '2026-03-12T09:05';
    await launchOnDevice(device);

    expect(screen.getByRole('timer')).toHaveTextContent('00:05:00');
  });

  it('11: an export imported into an empty app restores all data', async () => {
    const data = buildAppData({
      customers: [buildCustomer({ templateId: TEMPLATE_ID })],
      timeEntries: BOTH_MODES_DAY,
      templates: [buildTemplate()],
      monthSheets: [buildMonthSheet({ status: 'signed' })],
    });
    const oldDevice = await launchApp(data);
    await openTab('Settings');
    await tap('Export all data (JSON)');
    quitApp();

    const newDevice = await launchApp(undefined, {
      pickedDocument: createPickedDocument(oldDevice.sharedFiles[0]?.content as string),
    });
    await tapInOrder('Import JSON', 'Replace');

    expect(await readStoredData(newDevice)).toEqual(data);
  });

  it('12: a German device gets German labels and decimal commas', async () => {
    const device = await launchApp(buildAppData({ timeEntries: BOTH_MODES_DAY }), {
      languageCode: 'de',
    });

    await openTab('Nachweise');
    await tapInOrder('Nordlicht Energie GmbH, 6,50 Std.', 'PDF exportieren');

    expect(getControl('Dienstag, 10. März')).toHaveAccessibleName(/Beginn 09:00.*Vor Ort 3,50/);
    expect(device.printedDocuments[0]?.html).toMatch(/Leistungsnachweis.*6,50/s);
  });
});
