import { screen } from '@testing-library/react-native';

import { serializeDataFile } from '@/export/dataFile';
import { MAX_IMPORT_BYTES } from '@/import/importFile';
import { createPickedDocument } from '@test/support/app/fakeDevice';
import {
  fillField,
  getControl,
  openTab,
  queryControl,
  setSwitch,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import {
  advanceTimers,
  changeAppState,
  launchApp,
  launchOnDevice,
  quitApp,
  readStoredData,
  setClock,
} from '@test/support/app/launchApp';
import {
  buildAppData,
  buildEntry,
  buildOtherCustomerEntry,
  buildSettings,
  buildTwoCustomerData,
} from '@test/support/builders';

const EXPORTED_AT = new Date('2026-03-01T10:00');
const BACKED_UP_DATA = buildTwoCustomerData({
  timeEntries: [buildEntry(), buildOtherCustomerEntry({ date: '2026-03-11' })],
});
const EXPORT_TEXT = serializeDataFile(BACKED_UP_DATA, EXPORTED_AT);
const OLD_BACKUP_NAME = 'Monatsblatt_2026-03-01_a1b2c3d4e5f6.json';

describe('JSON import', () => {
  async function importText(text: string, languageCode = 'en') {
    const device = await launchApp(buildAppData(), {
      pickedDocument: createPickedDocument(text),
      languageCode,
    });
    await openTab(languageCode === 'de' ? 'Einstellungen' : 'Settings');
    await tap(languageCode === 'de' ? 'JSON importieren' : 'Import JSON');
    return device;
  }

  it('shows the counts on both sides and changes nothing on Cancel', async () => {
    const device = await importText(EXPORT_TEXT);

    expect(
      screen.getByText(
        /1 Mar 2026: 2 customers, 2 entries\s+In the app now: 1 customer, 0 entries/,
      ),
    ).toBeOnTheScreen();
    await tap('Cancel');

    expect(await readStoredData(device)).toEqual(buildAppData());
  });

  it.each([
    ['another kind of file', 'Date;Start;End', /not.* JSON/],
    ['a truncated file', EXPORT_TEXT.slice(0, -40), /incomplete/],
    ['a newer file', EXPORT_TEXT.replace('"version":1', '"version":2'), /newer version/],
  ])('names the cause for %s and changes nothing', async (_case, text, expectedMessage) => {
    const device = await importText(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredData(device)).toEqual(buildAppData());
  });

  it("gives the cause in the user's language", async () => {
    await importText(EXPORT_TEXT.slice(0, -40), 'de');

    expect(screen.getByText(/unvollständig/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const readText = jest.fn();
    await launchApp(undefined, {
      pickedDocument: { fileName: 'big.json', byteCount: MAX_IMPORT_BYTES + 1, readText },
    });

    await tap('Import JSON');

    expect(screen.getByText(/50 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('can be undone through the snapshot that precedes it', async () => {
    const device = await importText(EXPORT_TEXT);
    await tap('Replace');
    await setClock(device, '2026-03-12T09:05');

    await tapInOrder('Restore from backup', /Before an import or restore/, 'Replace');

    expect(await readStoredData(device)).toEqual(buildAppData());
  });
});

describe('iCloud backup', () => {
  const ENABLED_DATA = buildAppData({
    settings: buildSettings({ backupEnabled: true, lastBackupAt: '2026-03-10T17:30:00.000Z' }),
  });

  it('backs up at once when it is switched on', async () => {
    const device = await launchApp(buildAppData());
    await openTab('Settings');

    await setSwitch('iCloud backup', true);

    expect([...device.services.cloudBackup.files.keys()]).toEqual([
      expect.stringMatching(/^Monatsblatt_2026-03-12_\w{12}\.json$/),
    ]);
    expect(screen.getByText('Last saved today, 09:00')).toBeOnTheScreen();
  });

  it('backs up a change when the app goes to the background', async () => {
    const device = await launchApp(ENABLED_DATA);
    await tap('Start');

    await changeAppState('background');

    expect([...device.services.cloudBackup.files.values()]).toEqual([
      expect.stringContaining('"startedAt"'),
    ]);
  });

  it('writes nothing to iCloud while it is switched off', async () => {
    const device = await launchApp(buildAppData());
    await tap('Start');

    await changeAppState('background');

    expect(device.services.cloudBackup.files.size).toBe(0);
  });

  it.each([
    ['notSignedIn', /aren't signed in to iCloud/],
    ['noSpace', /isn't enough free storage/],
  ] as const)(
    'shows the failure %s with the last successful time',
    async (cloudFailure, expectedCause) => {
      await launchApp(ENABLED_DATA, { cloudFailure });
      await openTab('Settings');

      await tap('Back up now');

      expect(screen.getByText(expectedCause)).toBeOnTheScreen();
      expect(screen.getByText('Last saved 10 Mar 2026, 18:30')).toBeOnTheScreen();
    },
  );
});

describe('restore', () => {
  async function selectUndownloadedBackup() {
    const device = await launchApp();
    device.services.cloudBackup.files.set(OLD_BACKUP_NAME, EXPORT_TEXT);
    device.services.cloudBackup.pendingDownloads.add(OLD_BACKUP_NAME);
    await tapInOrder('Restore from backup', 'Sun, 1 Mar 2026');
    return device;
  }

  it("downloads an earlier installation's backup on the first run and restores it", async () => {
    const device = await selectUndownloadedBackup();
    expect(screen.getByText('Downloading the backup')).toBeOnTheScreen();

    device.services.cloudBackup.pendingDownloads.clear();
    await advanceTimers(1000);
    await tap('Replace');

    expect(await readStoredData(device)).toEqual(BACKED_UP_DATA);
    expect(getControl('Start')).toBeEnabled();
  });

  it('reports a download that times out', async () => {
    await selectUndownloadedBackup();

    await advanceTimers(61_000);

    expect(screen.getByText(/didn't download the file in time/)).toBeOnTheScreen();
  });

  it('says why iCloud cannot be listed', async () => {
    await launchApp(undefined, { cloudFailure: 'notSignedIn' });

    await tap('Restore from backup');

    expect(screen.getByText(/aren't signed in to iCloud/)).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  /** Lets the app write its daily snapshot, damages the storage and relaunches. */
  async function relaunchAfterDamage(
    damageStorage: (storedValues: Map<string, string>) => unknown,
  ) {
    const device = await launchApp(BACKED_UP_DATA);
    await changeAppState('background');
    quitApp();
    damageStorage(device.storedValues);
    await launchOnDevice(device);
    return device;
  }

  it('asks for a restart first if storage is empty while a snapshot exists', async () => {
    await relaunchAfterDamage((values) => values.clear());

    expect(screen.getByText(/Please restart the app first/)).toBeOnTheScreen();
    expect(queryControl(/Daily snapshot/)).toBeNull();
  });

  it('writes nothing until the user chooses', async () => {
    const device = await relaunchAfterDamage((values) => values.set('index', '{'));
    const listContents = () => [
      [...device.storedValues],
      [...device.services.fileStore.snapshots.files],
    ];
    const expectedContents = listContents();

    await tapInOrder("Restarting didn't help", /Daily snapshot/, 'Cancel');
    await changeAppState('background');
    await advanceTimers(10_000);

    expect(listContents()).toEqual(expectedContents);
  });

  it('restores a snapshot and opens the app', async () => {
    const device = await relaunchAfterDamage((values) => values.set('index', '{'));

    await tapInOrder("Restarting didn't help", /Daily snapshot/, 'Replace');

    expect(await readStoredData(device)).toEqual(BACKED_UP_DATA);
    expect(getControl('Start')).toBeEnabled();
  });

  it('starts without data after a confirmation', async () => {
    await relaunchAfterDamage((values) => values.clear());

    await tapInOrder("Restarting didn't help", 'Start again without data', 'Start again');

    expect(screen.getByText('Add a customer to start tracking')).toBeOnTheScreen();
  });

  it("keeps the lost data's snapshot when new data is added on the same day", async () => {
    const device = await relaunchAfterDamage((values) => values.clear());
    await tapInOrder(
      "Restarting didn't help",
      'Start again without data',
      'Start again',
      'Add a customer',
    );
    await fillField('Name', 'Hafenkontor');
    await tap('Save');

    await changeAppState('background');

    expect([...device.services.fileStore.snapshots.files.values()]).toContainEqual(
      expect.stringContaining('Kranich'),
    );
  });

  it('refuses data of a newer version and offers no way to overwrite it', async () => {
    const device = await relaunchAfterDamage((values) => values.set('index', '{"version":2}'));

    expect(screen.getByText('Please update the app')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
    expect(device.storedValues.get('index')).toBe('{"version":2}');
  });
});
