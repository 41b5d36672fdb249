import { EMPTY_APP_DATA, FORMAT_VERSION } from '@/models/appData';
import { writeSnapshot } from '@/store/backup/snapshots';
import { INDEX_KEY } from '@/store/storageIndex';
import { buildAppData, buildEntry } from '@test/support/builders';
import { createFaultyStorage, type Disk } from '@test/support/faultyStorage';

import { createDevice, launchDevice, listWrites, setTaxId } from './support';

const storedData = buildAppData({ timeEntries: [buildEntry()] });
const ORPHANED_KEY = 'timeEntries.interrupted';

async function createDeviceWithOrphan() {
  const device = await createDevice(storedData);
  device.disk.manifest.set(ORPHANED_KEY, '[]');
  return device;
}

it('opens a new installation empty without writing', async () => {
  const { app } = await launchDevice();
  expect([app.status, app.getData(), listWrites(app)]).toEqual(['ready', EMPTY_APP_DATA, []]);
});

describe('orphaned tables', () => {
  it('are the only keys that a launch removes', async () => {
    const device = await createDeviceWithOrphan();
    device.disk.manifest.set('unrelated', 'value');
    expect(listWrites(await device.launchApp())).toEqual([`multiRemove ${ORPHANED_KEY}`]);
  });

  it('do not prevent a launch on a full disk', async () => {
    const device = await createDeviceWithOrphan();
    const storage = createFaultyStorage(device.disk);
    storage.scheduleFault('diskFull');
    expect((await device.launchApp(storage)).getData()).toEqual(storedData);
  });
});

describe('recovery starts without a write', () => {
  it.each<[string, (manifest: Disk['manifest']) => void]>([
    ['a truncated index', (manifest) => manifest.set(INDEX_KEY, '{"version":1,')],
    [
      'an index without table keys',
      (manifest) => manifest.set(INDEX_KEY, '{"version":1,"revision":1,"tableKeys":{}}'),
    ],
    ['a missing entry table', (manifest) => manifest.delete('timeEntries.seed')],
    ['a missing timer table', (manifest) => manifest.delete('runningTimer.seed')],
    ['a truncated table', (manifest) => manifest.set('timeEntries.seed', '[{"id"')],
    ['an entry table that is no array', (manifest) => manifest.set('timeEntries.seed', '{}')],
    ['an invalid customer', (manifest) => manifest.set('customers.seed', '[{}]')],
  ])('for %s', async (_name, corruptManifest) => {
    const device = await createDeviceWithOrphan();
    corruptManifest(device.disk.manifest);
    const app = await device.launchApp();
    expect([app.status, listWrites(app)]).toEqual(['needsRecovery', []]);
  });

  it.each([0, 1, 4, 7])('for a failure of read %i', async (callIndex) => {
    const device = await createDeviceWithOrphan();
    const storage = createFaultyStorage(device.disk);
    storage.scheduleFault('reject', callIndex);
    const app = await device.launchApp(storage);
    expect([app.status, listWrites(app)]).toEqual(['needsRecovery', []]);
  });

  it('for empty storage beside a snapshot', async () => {
    const device = await createDevice();
    await writeSnapshot(device.fileStore, 'daily', storedData, device.environment.now);
    const app = await device.launchApp();
    expect([app.status, listWrites(app)]).toEqual(['needsRecovery', []]);
  });

  it('for empty storage when the snapshots cannot be listed', async () => {
    const device = await createDevice();
    jest.spyOn(device.fileStore.snapshots, 'listFileNames').mockRejectedValue(new Error('EIO'));
    const app = await device.launchApp();
    expect([app.status, listWrites(app)]).toEqual(['needsRecovery', []]);
  });
});

it('opens the data that was restored during recovery', async () => {
  const device = await createDevice(buildAppData());
  device.disk.manifest.delete('customers.seed');
  await (await device.launchApp()).commit(() => storedData);
  expect((await device.launchApp()).getData()).toEqual(storedData);
});

describe('data of a newer version', () => {
  async function launchWithNewerIndex() {
    const device = await createDeviceWithOrphan();
    device.disk.manifest.set(INDEX_KEY, JSON.stringify({ version: FORMAT_VERSION + 1 }));
    return device.launchApp();
  }

  it('is refused without a write', async () => {
    const app = await launchWithNewerIndex();
    expect([app.status, listWrites(app)]).toEqual(['newerVersion', []]);
  });

  it('cannot be overwritten by a commit', async () => {
    const app = await launchWithNewerIndex();
    await expect(app.commit(setTaxId)).rejects.toThrow(/read-only/);
    expect(listWrites(app)).toEqual([]);
  });
});
