import { parseDataFile } from '@/import/dataFile';
import { EMPTY_APP_DATA } from '@/models/appData';
import { createDailySnapshotUpdater } from '@/store/backup/dailySnapshot';
import { precedeWithSnapshot, replaceAllData } from '@/store/backup/importChanges';
import { listSnapshots } from '@/store/backup/snapshots';
import {
  buildAppData,
  buildEntry,
  buildSettings,
  buildTwoCustomerData,
} from '@test/support/builders';

import { launchDevice, setTaxId, type App, type Device } from './support';

const storedData = buildAppData({ timeEntries: [buildEntry()] });

async function readSnapshots({ fileStore }: Device) {
  const snapshots = await listSnapshots(fileStore);
  return Promise.all(
    snapshots.map(async ({ fileName }) =>
      parseDataFile(await fileStore.snapshots.readText(fileName)),
    ),
  );
}

async function launchWithUpdater(data = storedData) {
  const { device, app } = await launchDevice(data);
  return { device, app, updateSnapshot: createDailySnapshotUpdater(app.store, app.services) };
}

function importData(app: App, imported = buildTwoCustomerData()) {
  return app.commit(precedeWithSnapshot(app.services, (data) => replaceAllData(data, imported)));
}

describe('the daily snapshot', () => {
  it('is one file a day with the latest data', async () => {
    const { device, app, updateSnapshot } = await launchWithUpdater();
    await updateSnapshot();
    await app.commit(setTaxId);
    device.environment.now = new Date('2026-03-10T23:59');
    await updateSnapshot();
    expect(await readSnapshots(device)).toMatchObject([{ data: setTaxId(storedData) }]);
  });

  it('is not rewritten without a change', async () => {
    const { device, updateSnapshot } = await launchWithUpdater();
    const writeFile = jest.spyOn(device.fileStore.snapshots, 'writeFile');
    await updateSnapshot();
    await updateSnapshot();
    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  it('is kept for the last seven days', async () => {
    const { device, updateSnapshot } = await launchWithUpdater();
    for (let day = 1; day <= 9; day++) {
      device.environment.now = new Date(2026, 2, day, 12);
      await updateSnapshot();
    }
    const snapshots = await listSnapshots(device.fileStore);
    expect(snapshots.map(({ createdAt }) => createdAt.getDate())).toEqual([9, 8, 7, 6, 5, 4, 3]);
  });

  it('survives a failed replacement', async () => {
    const { device, app, updateSnapshot } = await launchWithUpdater();
    await updateSnapshot();
    await app.commit(setTaxId);
    jest.spyOn(device.fileStore.snapshots, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await expect(updateSnapshot()).rejects.toThrow('ENOSPC');
    expect(await readSnapshots(device)).toMatchObject([{ data: storedData }]);
  });

  it('is skipped without customers', async () => {
    const { device, updateSnapshot } = await launchWithUpdater(EMPTY_APP_DATA);
    await updateSnapshot();
    expect(await readSnapshots(device)).toEqual([]);
  });
});

describe('an import', () => {
  it('writes a snapshot of the replaced data, each time', async () => {
    const { device, app } = await launchDevice(storedData);
    await importData(app);
    device.environment.now = new Date('2026-03-10T12:01');
    await importData(app, buildAppData());
    expect(await readSnapshots(device)).toMatchObject([
      { data: buildTwoCustomerData() },
      { data: storedData },
    ]);
  });

  it('keeps seven of its snapshots and displaces no daily one', async () => {
    const { device, app, updateSnapshot } = await launchWithUpdater();
    await updateSnapshot();
    for (let minute = 1; minute <= 9; minute++) {
      device.environment.now = new Date(2026, 2, 10, 12, minute);
      await importData(app);
    }
    const snapshots = await listSnapshots(device.fileStore);
    expect(snapshots.map(({ kind }) => kind)).toEqual([...Array(7).fill('beforeImport'), 'daily']);
  });

  it('stops if its snapshot fails', async () => {
    const { device, app } = await launchDevice(storedData);
    jest.spyOn(device.fileStore.snapshots, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await expect(importData(app)).rejects.toThrow('ENOSPC');
    expect((await device.launchApp()).getData()).toEqual(storedData);
  });

  const enabledSettings = {
    aiConsentAt: '2026-01-01T00:00:00Z',
    backupEnabled: true,
    lastBackupAt: '2026-02-01T00:00:00Z',
  };

  it.each([
    ["keeps the device's consent and backup settings", enabledSettings, {}],
    ["ignores the file's consent and backup settings", {}, enabledSettings],
  ])('%s', async (_name, deviceSettings, fileSettings) => {
    const { app } = await launchDevice(buildAppData({ settings: buildSettings(deviceSettings) }));
    await importData(
      app,
      buildAppData({ settings: buildSettings({ ...fileSettings, freelancerName: 'Jo Berg' }) }),
    );
    expect(app.getData().settings).toEqual(
      buildSettings({ ...deviceSettings, freelancerName: 'Jo Berg' }),
    );
  });
});
