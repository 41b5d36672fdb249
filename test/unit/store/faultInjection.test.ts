import { addCustomer } from '@/domain/customers';
import { addEntries, saveEntry, saveRun } from '@/domain/entryChanges';
import { serializeDataFile } from '@/export/dataFile';
import { parseDataFile } from '@/import/dataFile';
import { EMPTY_APP_DATA, type AppData } from '@/models/appData';
import { precedeWithSnapshot, replaceAllData } from '@/store/backup/importChanges';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildMonthSheet,
  buildOtherCustomerEntry,
  buildTimer,
  buildTwoCustomerData,
  PROJECT_ID,
} from '@test/support/builders';
import { FAULTS, type Fault } from '@test/support/faultyStorage';

import { createDevice, launchDevice, setTaxId, type App } from './support';

interface Action {
  name: string;
  /** Undefined on a new installation. */
  storedData?: AppData;
  update: (data: AppData) => AppData;
  writesSnapshot?: boolean;
}

// Ten entries exceed the inline limit, so the entry table is a file of its own.
const timeEntries = Array.from({ length: 10 }, (_, index) =>
  buildEntry({ date: `2026-03-1${index}` }),
);
const storedData = buildAppData({
  timeEntries,
  monthSheets: [buildMonthSheet({ status: 'signed' })],
  runningTimer: buildTimer('2026-03-20T09:00'),
});
const newEntries = [buildEntry({ date: '2026-03-20' }), buildEntry({ date: '2026-03-21' })];
const backupText = serializeDataFile(
  buildTwoCustomerData({ timeEntries: [...timeEntries, buildOtherCustomerEntry()] }),
  new Date(0),
);

function restoreBackup(data: AppData): AppData {
  const result = parseDataFile(backupText);
  if ('problem' in result) throw new Error(`backupText is invalid: ${result.problem.code}`);
  return replaceAllData(data, result.data);
}

const ACTIONS: Action[] = [
  { name: 'saving a run', storedData, update: (data) => saveRun(data, newEntries) },
  {
    name: 'an edit in a signed month',
    storedData,
    update: (data) => saveEntry(data, { ...timeEntries[0]!, end: '18:00' }),
  },
  {
    name: 'a CSV import',
    storedData,
    update: (data) => addEntries(data, newEntries),
    writesSnapshot: true,
  },
  { name: 'a JSON import or restore', storedData, update: restoreBackup, writesSnapshot: true },
  { name: 'a restore on a new installation', update: restoreBackup, writesSnapshot: true },
  {
    name: 'the first commit',
    update: (data) => addCustomer(data, buildCustomer(), { id: PROJECT_ID, name: 'Portal' }),
  },
];

/** Resolves with true if the commit reported success. */
function runAction(app: App, { update, writesSnapshot }: Action): Promise<boolean> {
  return app.commit(writesSnapshot ? precedeWithSnapshot(app.services, update) : update).then(
    () => true,
    () => false,
  );
}

async function countStorageCalls(action: Action): Promise<number> {
  const { app } = await launchDevice(action.storedData);
  const launchCallCount = app.storage.calls.length;
  await runAction(app, action);
  return app.storage.calls.length - launchCallCount;
}

/** Runs `action` once for each of its storage calls, with `fault` in that call. */
async function injectIntoEachCall(action: Action, fault: Fault) {
  const callIndexes = [...Array(await countStorageCalls(action)).keys()];
  return Promise.all(
    callIndexes.map(async (callIndex) => {
      const { device, app } = await launchDevice(action.storedData);
      const launchCallCount = app.storage.calls.length;
      app.storage.scheduleFault(fault, callIndex);
      const isSaved = await runAction(app, action);
      app.storage.clearFault();
      return { device, app, isSaved, faultyCall: app.storage.calls[launchCallCount + callIndex]! };
    }),
  );
}

describe.each(ACTIONS)('$name', (action) => {
  const oldData = action.storedData ?? EMPTY_APP_DATA;
  const newData = action.update(oldData);

  it.each(FAULTS)('relaunches with all old or all new data after %s', async (fault) => {
    for (const { device, isSaved } of await injectIntoEachCall(action, fault)) {
      const relaunched = await device.launchApp();
      expect(relaunched.status).toBe('ready');
      expect(isSaved ? [newData] : [oldData, newData]).toContainEqual(relaunched.getData());
    }
  });

  describe.each(['reject', 'diskFull'] as const)('after %s', (fault) => {
    it('reports success only if the failed call removed superseded keys', async () => {
      for (const { faultyCall, isSaved } of await injectIntoEachCall(action, fault)) {
        expect(isSaved).toBe(faultyCall.startsWith('multiRemove'));
      }
    });

    it('shows the state that it reported', async () => {
      for (const { app, isSaved } of await injectIntoEachCall(action, fault)) {
        expect(app.getData()).toEqual(isSaved ? newData : oldData);
      }
    });

    it("stores the reported state when an unrelated write flushes the library's memory", async () => {
      for (const { device, app, isSaved } of await injectIntoEachCall(action, fault)) {
        await app.storage.setItem('unrelated', 'value');
        expect((await device.launchApp()).getData()).toEqual(isSaved ? newData : oldData);
      }
    });

    it('bases the next commit on the reported state', async () => {
      for (const { device, app, isSaved } of await injectIntoEachCall(action, fault)) {
        await app.commit(setTaxId);
        expect((await device.launchApp()).getData()).toEqual(setTaxId(isSaved ? newData : oldData));
      }
    });
  });
});

describe('a restore during recovery', () => {
  const action: Action = { name: 'restore', update: restoreBackup };

  it.each(FAULTS)('keeps data that was only temporarily unreadable after %s', async (fault) => {
    const callCount = await countStorageCalls(action);
    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const device = await createDevice(storedData);
      const files = device.disk.files;
      device.disk.files = new Map();
      const app = await device.launchApp();
      device.disk.files = files;
      expect(app.status).toBe('needsRecovery');

      app.storage.scheduleFault(fault, callIndex);
      await runAction(app, action);

      expect([storedData, restoreBackup(EMPTY_APP_DATA)]).toContainEqual(
        (await device.launchApp()).getData(),
      );
    }
  });
});
