import { getLocalDate, shiftDate } from '@/domain/calendar';
import { startTimer } from '@/domain/timer';
import { serializeDataFile } from '@/export/dataFile';
import { FORMAT_VERSION, type AppData } from '@/models/appData';
import type { FileStore } from '@/services/fileStore';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { getCloudFileName } from '@/store/backup/cloudFiles';
import { writeSnapshot } from '@/store/backup/snapshots';
import { INDEX_KEY } from '@/store/storageIndex';

import type { MemoryCloud } from '../standIns/memoryCloud';
import { seedStorage } from '../standIns/memoryStorage';
import { createEdgeCaseData } from './edgeCaseData';
import { createLargeData } from './largeData';
import { createSampleData } from './sampleData';
import { createSampleId, getCyclicItem } from './sampleRecords';

interface ScenarioContext {
  storage: KeyValueStorage;
  fileStore: FileStore;
  cloudBackup: MemoryCloud;
  now: Date;
}

const RUNNING_TIMER_AGE_MS = (4 * 3600 + 15 * 60) * 1000;

/** Adds a snapshot and two iCloud backups, of which the older one never finishes downloading. */
async function addBackups({ fileStore, cloudBackup, now }: ScenarioContext, data: AppData) {
  await writeSnapshot(fileStore, 'daily', data, now);
  for (const ageInDays of [1, 2]) {
    const fileName = getCloudFileName(shiftDate(getLocalDate(now), -ageInDays), 'a1b2c3d4e5f6');
    cloudBackup.files.set(fileName, serializeDataFile(data, now));
    if (ageInDays === 2) cloudBackup.pendingDownloads.add(fileName);
  }
}

const SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  async sample(context) {
    const data = createSampleData(context.now);
    await seedStorage(context.storage, data);
    await addBackups(context, data);
  },
  running({ storage, now }) {
    const data = createSampleData(now);
    const startedAt = new Date(now.getTime() - RUNNING_TIMER_AGE_MS);
    return seedStorage(storage, startTimer(data, getCyclicItem(data.projects, 0).id, startedAt));
  },
  large: ({ storage, now }) => seedStorage(storage, createLargeData(now)),
  'edge-cases': ({ storage, now }) => seedStorage(storage, createEdgeCaseData(now)),
  async 'unreadable-storage'(context) {
    await context.storage.setItem(INDEX_KEY, '{');
    await addBackups(context, createSampleData(context.now));
  },
  'newer-version': ({ storage }) =>
    storage.setItem(INDEX_KEY, JSON.stringify({ version: FORMAT_VERSION + 1 })),
  /** A timer for a project that does not exist makes Track throw. */
  crash: ({ storage, now }) =>
    seedStorage(storage, startTimer(createSampleData(now), createSampleId(9, 0), now)),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function prepareScenario(name: string, context: ScenarioContext): Promise<void> {
  const prepare = SCENARIOS[name];
  if (!prepare)
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(', ')}, but is ${name}`);
  return prepare(context);
}
