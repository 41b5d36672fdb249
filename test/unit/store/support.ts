import { updateSettings } from '@/domain/settings';
import type { AppData } from '@/models/appData';
import type { CloudFailure } from '@/services/cloudBackup';
import { launchStore } from '@/store/launch';
import { createMemoryCloud } from '@dev/standIns/memoryCloud';
import { createMemoryFileStore } from '@dev/standIns/memoryFiles';
import { seedStorage } from '@dev/standIns/memoryStorage';
import { createTestId } from '@test/support/builders';
import { createDisk, createFaultyStorage } from '@test/support/faultyStorage';

let nextIdNumber = 1_000_000;

/** One installation of the app. Each `launchApp` call is a new process on the same disk. */
export async function createDevice(storedData?: AppData, cloudFiles?: Map<string, string>) {
  const disk = createDisk();
  if (storedData) await seedStorage(createFaultyStorage(disk), storedData);
  const fileStore = createMemoryFileStore();
  const environment: { now: Date; cloudFailure?: CloudFailure } = {
    now: new Date('2026-03-10T12:00'),
  };
  const cloudBackup = createMemoryCloud(
    fileStore.cache,
    () => environment.cloudFailure,
    cloudFiles,
  );

  async function launchApp(storage = createFaultyStorage(disk)) {
    const services = {
      storage,
      fileStore,
      cloudBackup,
      createId: () => createTestId(nextIdNumber++),
      getNow: () => environment.now,
    };
    const { status, store } = await launchStore(services);
    const getData = () => store.getState().data;
    return { status, store, storage, services, getData, commit: store.getState().commit };
  }

  return { disk, fileStore, cloudBackup, environment, launchApp };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
export type App = Awaited<ReturnType<Device['launchApp']>>;

export async function launchDevice(storedData?: AppData, cloudFiles?: Map<string, string>) {
  const device = await createDevice(storedData, cloudFiles);
  return { device, app: await device.launchApp() };
}

export function listWrites({ storage }: App): string[] {
  return storage.calls.filter((call) => !call.startsWith('get'));
}

export function setTaxId(data: AppData): AppData {
  return updateSettings(data, { taxId: 'DE123456789' });
}
