import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  getControl,
  getField,
  openEntry,
  openTab,
  pickDateOrTime,
  pickOption,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { advanceTimers, launchApp, readStoredData } from '@test/support/app/launchApp';
import {
  buildAppData,
  buildEntry,
  buildMonthSheet,
  buildOtherCustomerEntry,
  buildTwoCustomerData,
  PROJECT_ID,
} from '@test/support/builders';

function listEntryLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /\d\d:\d\d–/ })
    .map((row) => row.props.accessibilityLabel);
}

async function searchFor(query: string) {
  await tap('Search descriptions');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTimers();
}

describe('Entries', () => {
  it('shows the empty state without entries', async () => {
    await launchApp(buildAppData());

    await openTab('Entries');

    expect(screen.getByText('No entries yet.')).toBeOnTheScreen();
  });

  it('lists the newest entry first', async () => {
    const timeEntries = [
      buildEntry({ date: '2026-03-10', start: '13:00' }),
      buildEntry({ date: '2026-03-11' }),
      buildEntry({ date: '2026-03-10', end: '12:00' }),
    ];
    await launchApp(buildAppData({ timeEntries }));

    await openTab('Entries');

    expect(listEntryLabels().map((label) => label.slice(0, 23))).toEqual([
      'Wed, 11 Mar 2026, 09:00',
      'Tue, 10 Mar 2026, 13:00',
      'Tue, 10 Mar 2026, 09:00',
    ]);
  });

  it('renders only a part of a long month', async () => {
    const timeEntries = Array.from({ length: 200 }, () => buildEntry());
    await launchApp(buildAppData({ timeEntries }));

    await openTab('Entries');

    expect(listEntryLabels().length).toBeLessThan(50);
  });

  it('filters by month', async () => {
    await launchApp(
      buildAppData({ timeEntries: [buildEntry(), buildEntry({ date: '2026-02-10' })] }),
    );
    await openTab('Entries');

    await tap('Previous month');

    expect(listEntryLabels()).toEqual([expect.stringContaining('10 Feb 2026')]);
  });

  it('filters by customer and shows their hours', async () => {
    await launchApp(
      buildTwoCustomerData({
        timeEntries: [buildEntry(), buildOtherCustomerEntry({ start: '17:00', end: '18:30' })],
      }),
    );
    await openTab('Entries');

    await tap('Kranich Logistik AG');

    expect(listEntryLabels()).toEqual([expect.stringContaining('Datenmigration')]);
    expect(getControl('Kranich Logistik AG, 1.50 h')).toBeSelected();
  });

  it('searches descriptions across all months', async () => {
    const timeEntries = [
      buildEntry({ date: '2024-05-02', description: 'Load TESTS' }),
      buildEntry({ description: 'Review' }),
    ];
    await launchApp(buildAppData({ timeEntries }));
    await openTab('Entries');

    await searchFor('tests');

    expect(listEntryLabels()).toEqual([expect.stringContaining('2 May 2024')]);
  });

  it('says when a search finds nothing', async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openTab('Entries');

    await searchFor('missing');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('Entry edit', () => {
  it('prefills a new entry for today from the last one', async () => {
    const lastEntry = { start: '08:15', end: '16:00', breakMinutes: 45, mode: 'onsite' } as const;
    const device = await launchApp(buildTwoCustomerData({ timeEntries: [buildEntry(lastEntry)] }));
    await openTab('Entries');

    await tapInOrder('Add entry', 'Save');

    expect((await readStoredData(device)).timeEntries[1]).toMatchObject({
      ...lastEntry,
      projectId: PROJECT_ID,
      date: '2026-03-12',
    });
  });

  it('asks for a customer before the first entry, and then shows the form', async () => {
    await launchApp();
    await openTab('Entries');

    await tapInOrder('Add entry', 'Add a customer');
    await fillField('Name', 'Hafenkontor');
    await tap('Save');

    expect(getControl('Project, General · Hafenkontor')).toBeOnTheScreen();
  });

  it('saves a change to every field and shows it in the list', async () => {
    await launchApp(buildTwoCustomerData({ timeEntries: [buildEntry()] }));
    await openEntry();

    await pickOption('Project', 'Datenmigration · Kranich Logistik AG');
    await pickDateOrTime('Date', '2026-03-09');
    await pickDateOrTime('Start', '10:00');
    await pickDateOrTime('End', '00:00');
    await fillField('Description', 'Migration');
    await tapInOrder('60 minute break', 'On-site', 'Save');

    expect(listEntryLabels()).toEqual([
      'Mon, 9 Mar 2026, 10:00–24:00, Datenmigration · Kranich Logistik AG, 13.00 h, On-site, Migration',
    ]);
  });

  it('refuses an end before the start, next to the field', async () => {
    const device = await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openEntry();

    await pickDateOrTime('End', '08:00');
    await tap('Save');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
    expect((await readStoredData(device)).timeEntries).toMatchObject([{ end: '17:00' }]);
  });

  it('recomputes an automatic break when the times change', async () => {
    const device = await launchApp(
      buildAppData({
        timeEntries: [buildEntry({ end: '09:10', breakMinutes: 10, breakAuto: true })],
      }),
    );
    await openEntry();

    await pickDateOrTime('End', '17:00');
    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { breakMinutes: 30, breakAuto: true },
    ]);
  });

  it('saves an unchanged entry without a warning or a reset', async () => {
    const data = buildAppData({ timeEntries: [buildEntry()], monthSheets: [buildMonthSheet()] });
    const device = await launchApp(data);
    await openEntry();

    await tap('Save');

    expect(screen.queryByText('Edit entry')).toBeNull();
    expect(await readStoredData(device)).toEqual(data);
  });

  it("names another customer's overlapping entry before saving", async () => {
    const timeEntries = [
      buildEntry({ end: '11:00' }),
      buildOtherCustomerEntry({ start: '11:00', end: '13:00' }),
    ];
    await launchApp(buildTwoCustomerData({ timeEntries }));
    await openEntry('Tue, 10 Mar 2026, 09:00–11:00');

    await pickDateOrTime('End', '12:00');
    await tap('Save');

    expect(
      screen.getByText(
        'You already have 11:00–13:00 on 10 Mar 2026 for Datenmigration · Kranich Logistik AG.',
      ),
    ).toBeOnTheScreen();
  });

  it('changes nothing if the user cancels the exported-month warning', async () => {
    const data = buildAppData({ timeEntries: [buildEntry()], monthSheets: [buildMonthSheet()] });
    const device = await launchApp(data);
    await openEntry();

    await tapInOrder('On-site', 'Save', 'Cancel');

    expect(await readStoredData(device)).toEqual(data);
  });

  it('duplicates an entry to today', async () => {
    const device = await launchApp(
      buildAppData({ timeEntries: [buildEntry({ description: 'Support' })] }),
    );
    await openEntry();

    await tapInOrder('More actions', 'Duplicate to today', 'Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { date: '2026-03-10', description: 'Support' },
      { date: '2026-03-12', description: 'Support' },
    ]);
  });

  it('deletes an entry only after a confirmation', async () => {
    const device = await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openEntry();

    await tapInOrder('More actions', 'Delete');
    expect((await readStoredData(device)).timeEntries).toHaveLength(1);
    await tap('Delete');

    expect((await readStoredData(device)).timeEntries).toEqual([]);
    expect(screen.getByText('No entries yet.')).toBeOnTheScreen();
  });

  it('keeps a changed form open if the user wants to keep editing', async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openEntry();
    await fillField('Description', 'Draft');

    await tapInOrder('Back', 'Keep editing');

    expect(getField('Description')).toHaveDisplayValue('Draft');
  });

  it('leaves a changed form after the user discards the changes', async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openEntry();
    await fillField('Description', 'Draft');

    await tapInOrder('Cancel', 'Discard');

    expect(listEntryLabels()).toEqual([expect.not.stringContaining('Draft')]);
  });
});
