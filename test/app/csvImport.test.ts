import { readFileSync } from 'node:fs';
import type { AppData } from '@/models/appData';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '@/import/importFile';
import { createPickedDocument } from '@test/support/app/fakeDevice';
import { fillField, getControl, openTab, tap, tapInOrder } from '@test/support/app/interactions';
import { advanceTimers, launchApp, readStoredData } from '@test/support/app/launchApp';
import { buildAppData, buildEntry, buildMonthSheet, CUSTOMER_ID } from '@test/support/builders';

const HEADER = 'Date,Customer,Start,End';

async function reviewCsv(lines: string[], data: AppData = buildAppData()) {
  const device = await launchApp(data, {
    pickedDocument: createPickedDocument(lines.join('\n'), 'hours.csv'),
  });
  await openTab('Settings');
  await tapInOrder('Import entries (CSV)', 'Choose file');
  await advanceTimers();
  return device;
}

describe('CSV import', () => {
  it('imports a Toggl export from the first-run screen', async () => {
    const pickedDocument = createPickedDocument(readFileSync('test/fixtures/toggl.csv', 'utf8'));
    await launchApp(undefined, { pickedDocument, now: '2025-02-28T09:00' });

    await tapInOrder('Import entries (CSV)', 'Choose file', 'Import');
    await openTab('Timesheets');

    expect(getControl('Nordlicht Energie GmbH, 5.50 h')).toBeOnTheScreen();
  });

  it('shows the hours and what will be created before anything is stored', async () => {
    const device = await reviewCsv([HEADER, '2026-03-02,Hafenkontor,09:00,12:30']);

    expect(screen.getByText('March 2026 · 1 entry')).toBeOnTheScreen();
    expect(screen.getByText('3.50')).toBeOnTheScreen();
    expect(screen.getByText('New project for Hafenkontor')).toBeOnTheScreen();
    expect(await readStoredData(device)).toEqual(buildAppData());
  });

  it('lists an unreadable row with its line number and reason', async () => {
    await reviewCsv([
      HEADER,
      '2026-03-02,Hafenkontor,09:00,12:30',
      '2026-03-03,Hafenkontor,09:00,',
    ]);

    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText(/end is missing/)).toBeOnTheScreen();
  });

  it('has nothing to import if every row is a duplicate', async () => {
    await reviewCsv(
      [HEADER, '2026-03-10,NORDLICHT ENERGIE GMBH,09:00,17:00'],
      buildAppData({ timeEntries: [buildEntry()] }),
    );

    expect(screen.getByText('1 entry already exists and will be skipped.')).toBeOnTheScreen();
    expect(getControl('Import')).toBeDisabled();
  });

  it('asks which day an ambiguous date means', async () => {
    const device = await reviewCsv([HEADER, '02/03/2026,Hafenkontor,09:00,12:00']);
    expect(getControl('Import')).toBeDisabled();

    await tap('Tue, 3 Feb 2026', 'radio');
    await tap('Import');

    expect((await readStoredData(device)).timeEntries).toMatchObject([{ date: '2026-02-03' }]);
  });

  it('asks whose rows to take', async () => {
    const device = await reviewCsv([
      `${HEADER},User`,
      '2026-03-02,Hafenkontor,09:00,12:00,Ada',
      '2026-03-03,Hafenkontor,09:00,12:00,Ben',
    ]);

    await tap('Ben', 'radio');
    await tap('Import');

    expect((await readStoredData(device)).timeEntries).toMatchObject([{ date: '2026-03-03' }]);
  });

  it('assigns rows without a customer to an existing one', async () => {
    const device = await reviewCsv([HEADER, '2026-03-02,,09:00,12:00']);

    await tap('Nordlicht Energie GmbH', 'radio');
    await tap('Import');

    expect((await readStoredData(device)).timeEntries).toMatchObject([{ customerId: CUSTOMER_ID }]);
  });

  it('assigns rows without a customer to a new one', async () => {
    const device = await reviewCsv([HEADER, '2026-03-02,,09:00,12:00']);

    await tap('New customer', 'radio');
    await fillField('Name', 'Hafenkontor');
    await tap('Import');

    const { customers, timeEntries } = await readStoredData(device);
    expect(customers[1]).toMatchObject({ name: 'Hafenkontor', id: timeEntries[0]?.customerId });
  });

  it('warns before it resets an exported month', async () => {
    const device = await reviewCsv(
      [HEADER, '2026-03-02,Nordlicht Energie GmbH,09:00,12:00'],
      buildAppData({ monthSheets: [buildMonthSheet()] }),
    );

    await tapInOrder('Import', 'Import anyway');

    expect((await readStoredData(device)).monthSheets).toEqual([]);
  });

  it('writes a snapshot of the earlier data first', async () => {
    const device = await reviewCsv([HEADER, '2026-03-02,Hafenkontor,09:00,12:00']);

    await tap('Import');

    expect([...device.services.fileStore.snapshots.files.values()]).toEqual([
      expect.not.stringContaining('Hafenkontor'),
    ]);
  });

  it('refuses a file without times, with the reason', async () => {
    await reviewCsv(['Date,Client,Hours', '2026-03-02,Hafenkontor,4']);

    expect(screen.getByText(/Harvest/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const readText = jest.fn();
    await launchApp(undefined, {
      pickedDocument: { fileName: 'big.csv', byteCount: MAX_IMPORT_BYTES + 1, readText },
    });

    await tapInOrder('Import entries (CSV)', 'Choose file');

    expect(screen.getByText(/50 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('shows progress while a long file is checked', async () => {
    const rows = Array.from({ length: 3000 }, () => '2026-03-02,Hafenkontor,09:00,12:00');
    await launchApp(undefined, {
      pickedDocument: createPickedDocument([HEADER, ...rows].join('\n')),
    });
    await tap('Import entries (CSV)');

    await act(async () => fireEvent.press(getControl('Choose file')));
    expect(screen.getByLabelText('Checking the file')).toBeOnTheScreen();
    await advanceTimers(1000);

    expect(screen.getByLabelText('New 1')).toBeOnTheScreen();
  });
});
