import { saveEntry } from '@/domain/entryChanges';
import { clearTimer, pauseTimer, resumeTimer, selectProject, startTimer } from '@/domain/timer';
import { INDEX_KEY, TABLE_NAMES } from '@/store/storageIndex';
import {
  buildAppData,
  buildEntry,
  buildMonthSheet,
  buildTwoCustomerData,
  OTHER_PROJECT_ID,
  PROJECT_ID,
} from '@test/support/builders';
import { INLINE_VALUE_LIMIT } from '@test/support/faultyStorage';

import { launchDevice, listWrites, setTaxId } from './support';

const storedData = buildTwoCustomerData({ timeEntries: [buildEntry()] });

describe('the queue', () => {
  it('loses none of 1,000 queued changes', async () => {
    const { device, app } = await launchDevice(buildAppData());
    const entries = Array.from({ length: 1000 }, () => buildEntry());
    await Promise.all(entries.map((entry) => app.commit((data) => saveEntry(data, entry))));
    expect((await device.launchApp()).getData().timeEntries).toEqual(entries);
  });

  it('stores one entry for a double tap on Save', async () => {
    const { app } = await launchDevice(buildAppData());
    const entry = buildEntry();
    const save = () => app.commit((data) => saveEntry(data, entry));
    await Promise.all([save(), save()]);
    expect(app.getData().timeEntries).toEqual([entry]);
  });

  it('continues after a rejected update', async () => {
    const { app } = await launchDevice(storedData);
    await Promise.allSettled([
      app.commit(() => Promise.reject(new Error('Invalid'))),
      app.commit(setTaxId),
    ]);
    expect(app.getData()).toEqual(setTaxId(storedData));
  });
});

describe('a commit', () => {
  it('writes nothing for unchanged data', async () => {
    const { app } = await launchDevice(storedData);
    await app.commit((data) => data);
    expect(listWrites(app)).toEqual([]);
  });

  it('never writes the entry table for a timer action', async () => {
    const { device, app } = await launchDevice(storedData);
    const { now } = device.environment;
    await app.commit((data) => startTimer(data, PROJECT_ID, now));
    await app.commit((data) => pauseTimer(data, now));
    await app.commit((data) => resumeTimer(data, now));
    await app.commit((data) => selectProject(data, OTHER_PROJECT_ID));
    await app.commit(clearTimer);
    const writtenTables = listWrites(app).flatMap((call) => /^setItem (\w+)/.exec(call)?.[1] ?? []);
    expect(new Set(writtenTables)).toEqual(new Set(['settings', 'runningTimer', INDEX_KEY]));
  });

  it('keeps a running timer across a relaunch', async () => {
    const { device, app } = await launchDevice(storedData);
    await app.commit((data) => startTimer(data, PROJECT_ID, device.environment.now));
    expect((await device.launchApp()).getData().runningTimer?.startedAt).toBe(
      device.environment.now.toISOString(),
    );
  });

  it('removes the superseded keys', async () => {
    const { device, app } = await launchDevice(storedData);
    await app.commit(setTaxId);
    expect(device.disk.manifest.size).toBe(TABLE_NAMES.length + 1);
  });

  it('keeps the index within the inline limit', async () => {
    const { app } = await launchDevice();
    await app.commit(() => storedData);
    expect((await app.storage.getItem(INDEX_KEY))?.length).toBeLessThanOrEqual(INLINE_VALUE_LIMIT);
  });

  it('rejects a table that the next launch could not read', async () => {
    const { app } = await launchDevice(storedData);
    const monthSheets = [buildMonthSheet({ month: '1969-12' })];
    await expect(app.commit((data) => ({ ...data, monthSheets }))).rejects.toThrow(/month/);
    expect(listWrites(app)).toEqual([]);
  });
});

describe('on a full disk', () => {
  it('a commit rejects and keeps the data', async () => {
    const { app } = await launchDevice(storedData);
    app.storage.scheduleFault('diskFull');
    await expect(app.commit(setTaxId)).rejects.toThrow(/diskFull/);
    expect(app.getData()).toEqual(storedData);
  });

  it('the same commit succeeds once space is free', async () => {
    const { device, app } = await launchDevice(storedData);
    app.storage.scheduleFault('diskFull');
    await Promise.allSettled([app.commit(setTaxId)]);
    app.storage.clearFault();
    await app.commit(setTaxId);
    expect((await device.launchApp()).getData()).toEqual(setTaxId(storedData));
  });
});
