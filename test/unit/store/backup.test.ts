import { parseDataFile } from '@/import/dataFile';
import { EMPTY_APP_DATA } from '@/models/appData';
import { createBackupStore } from '@/store/backup/backupStore';
import { getCloudFileName, listCloudFiles } from '@/store/backup/cloudFiles';
import { buildAppData, buildEntry, buildSettings } from '@test/support/builders';

import { launchDevice, setTaxId, type App, type Device } from './support';

const settings = buildSettings({ backupEnabled: true });
const storedData = buildAppData({ settings, timeEntries: [buildEntry()] });

function createBackup(app: App) {
  return createBackupStore(app.store, app.services).getState();
}

async function launchWithBackup(data = storedData, cloudFiles?: Map<string, string>) {
  const { device, app } = await launchDevice(data, cloudFiles);
  return {
    device,
    app,
    backup: createBackup(app),
    saveFile: jest.spyOn(device.cloudBackup, 'saveFile'),
  };
}

async function backUpDaily(device: Device, app: App, dayCount: number) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    device.environment.now = new Date(2026, 2, 1 + dayIndex, 12);
    await createBackup(app).backUpNow();
  }
}

describe('a backup', () => {
  it('is named after its date and the installation', async () => {
    const { device, backup } = await launchWithBackup();
    await backup.backUpNow();
    expect([...device.cloudBackup.files.keys()]).toEqual([
      expect.stringMatching(/^Monatsblatt_2026-03-10_[0-9a-f]{12}\.json$/),
    ]);
  });

  it('holds all data in the export format', async () => {
    const { device, backup } = await launchWithBackup();
    await backup.backUpNow();
    expect([...device.cloudBackup.files.values()].map(parseDataFile)).toMatchObject([
      { data: storedData },
    ]);
  });

  it('sets lastBackupAt', async () => {
    const { device, app, backup } = await launchWithBackup();
    await backup.backUpNow();
    expect(app.getData().settings.lastBackupAt).toBe(device.environment.now.toISOString());
  });

  it("replaces the same day's file, also after a relaunch", async () => {
    const { device, backup } = await launchWithBackup();
    await backup.backUpNow();
    await createBackup(await device.launchApp()).backUpNow();
    expect(device.cloudBackup.files.size).toBe(1);
  });

  it('succeeds although its revision cannot be recorded', async () => {
    const { device, backup, saveFile } = await launchWithBackup();
    saveFile.mockImplementation(async () => {
      jest.spyOn(device.fileStore.cache, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    });
    expect(await backup.backUpNow()).toBeUndefined();
  });
});

describe('retention', () => {
  it('keeps the last 30 backup days', async () => {
    const { device, app } = await launchWithBackup();
    await backUpDaily(device, app, 33);
    const dates = (await listCloudFiles(device.cloudBackup)).map((file) => file.date);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '2026-04-02', '2026-03-04']);
  });

  it("leaves other installations' files and unknown files untouched", async () => {
    const otherFiles: [string, string][] = [
      [getCloudFileName('2020-01-01', 'abcdefabcdef'), 'old'],
      ['notes.txt', 'text'],
    ];
    const { device, app } = await launchWithBackup(storedData, new Map(otherFiles));
    await backUpDaily(device, app, 33);
    expect([...device.cloudBackup.files]).toEqual(expect.arrayContaining(otherFiles));
  });

  it('keeps the old backups when a reinstallation backs up on the same days', async () => {
    const first = await launchWithBackup();
    await backUpDaily(first.device, first.app, 2);
    const cloudFiles = first.device.cloudBackup.files;
    const oldFiles = [...cloudFiles];

    const second = await launchWithBackup({ ...EMPTY_APP_DATA, settings }, cloudFiles);
    await backUpDaily(second.device, second.app, 33);

    expect([...cloudFiles]).toEqual(expect.arrayContaining(oldFiles));
  });

  it('keeps the new file when the clock was set back', async () => {
    const { device, app, backup } = await launchWithBackup();
    await backUpDaily(device, app, 30);
    device.environment.now = new Date('2025-01-01T12:00');
    await backup.backUpNow();
    expect((await listCloudFiles(device.cloudBackup)).at(-1)?.date).toBe('2025-01-01');
  });
});

describe('the automatic backup', () => {
  it('does not run while it is switched off', async () => {
    const { backup, saveFile } = await launchWithBackup(buildAppData());
    await backup.backUpIfChanged();
    expect(saveFile).not.toHaveBeenCalled();
  });

  it('does not repeat without a change, also after a relaunch', async () => {
    const { device, backup, saveFile } = await launchWithBackup();
    await backup.backUpIfChanged();
    await backup.backUpIfChanged();
    await createBackup(await device.launchApp()).backUpIfChanged();
    expect(saveFile).toHaveBeenCalledTimes(1);
  });

  it('repeats after a change', async () => {
    const { app, backup, saveFile } = await launchWithBackup();
    await backup.backUpIfChanged();
    await app.commit(setTaxId);
    await backup.backUpIfChanged();
    expect(saveFile).toHaveBeenCalledTimes(2);
  });

  it('repeats after a change made while the file was saved', async () => {
    const { app, backup, saveFile } = await launchWithBackup();
    saveFile.mockImplementationOnce(() => app.commit(setTaxId));
    await backup.backUpIfChanged();
    await backup.backUpIfChanged();
    expect(saveFile).toHaveBeenCalledTimes(2);
  });

  it('repeats after a failure', async () => {
    const { device, backup } = await launchWithBackup();
    device.environment.cloudFailure = 'notSignedIn';
    await backup.backUpIfChanged();
    device.environment.cloudFailure = undefined;
    await backup.backUpIfChanged();
    expect(device.cloudBackup.files.size).toBe(1);
  });
});

describe('a failure', () => {
  it.each(['notSignedIn', 'noSpace'] as const)('exposes the cause %s', async (failure) => {
    const { device, app } = await launchDevice(storedData);
    const backupStore = createBackupStore(app.store, app.services);
    device.environment.cloudFailure = failure;
    await backupStore.getState().backUpNow();
    expect(backupStore.getState()).toMatchObject({ isRunning: false, failure });
  });

  it('keeps lastBackupAt', async () => {
    const lastBackupAt = '2026-03-01T10:00:00.000Z';
    const { device, app, backup } = await launchWithBackup(
      buildAppData({ settings: { ...settings, lastBackupAt } }),
    );
    device.environment.cloudFailure = 'noSpace';
    await backup.backUpNow();
    expect(app.getData().settings.lastBackupAt).toBe(lastBackupAt);
  });

  it('to write a local file is noSpace', async () => {
    const { device, backup } = await launchWithBackup();
    jest.spyOn(device.fileStore.cache, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    expect(await backup.backUpNow()).toBe('noSpace');
  });
});
