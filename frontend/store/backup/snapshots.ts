/** Copies of all data in the export format, kept on the device but outside AsyncStorage. */
import { getLocalDate } from '@/domain/calendar';
import { serializeDataFile } from '@/export/dataFile';
import type { AppData } from '@/models/appData';
import type { FileStore } from '@/services/fileStore';

const SNAPSHOT_COUNT_PER_KIND = 7;
const FILE_NAME_PATTERN = /^(daily|beforeImport)_(\d+)\.json$/;

export type SnapshotKind = 'daily' | 'beforeImport';

export interface Snapshot {
  fileName: string;
  kind: SnapshotKind;
  createdAt: Date;
}

function getFileName(kind: SnapshotKind, createdAt: Date): string {
  return `${kind}_${createdAt.getTime()}.json`;
}

/** Newest first. */
export async function listSnapshots(fileStore: FileStore): Promise<Snapshot[]> {
  const fileNames = await fileStore.snapshots.listFileNames();
  return fileNames
    .flatMap((fileName) => {
      const [, kind, epochMs] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      if (!kind) return [];
      return [{ fileName, kind: kind as SnapshotKind, createdAt: new Date(Number(epochMs)) }];
    })
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime());
}

export function isDailySnapshotOf(snapshot: Snapshot, now: Date): boolean {
  return snapshot.kind === 'daily' && getLocalDate(snapshot.createdAt) === getLocalDate(now);
}

/** Copies the newest daily snapshot to the other kind, where today's next one cannot replace it. */
export async function preserveLatestDailySnapshot(fileStore: FileStore): Promise<void> {
  const latest = (await listSnapshots(fileStore)).find((snapshot) => snapshot.kind === 'daily');
  if (!latest) return;
  const text = await fileStore.snapshots.readText(latest.fileName);
  await fileStore.snapshots.writeFile(getFileName('beforeImport', latest.createdAt), text);
}

/**
 * Writes a snapshot, then drops the oldest of its kind. A daily one replaces the same day's.
 * Without customers there is nothing to keep, and an empty snapshot would displace a useful one.
 */
export async function writeSnapshot(
  fileStore: FileStore,
  kind: SnapshotKind,
  data: AppData,
  now: Date,
): Promise<void> {
  if (data.customers.length === 0) return;
  const fileName = getFileName(kind, now);
  await fileStore.snapshots.writeFile(fileName, serializeDataFile(data, now));

  const earlierSnapshots = (await listSnapshots(fileStore)).filter(
    (snapshot) => snapshot.kind === kind && snapshot.fileName !== fileName,
  );
  const keptSnapshots = earlierSnapshots
    .filter((snapshot) => !isDailySnapshotOf(snapshot, now))
    .slice(0, SNAPSHOT_COUNT_PER_KIND - 1);
  for (const snapshot of earlierSnapshots) {
    if (!keptSnapshots.includes(snapshot)) await fileStore.snapshots.deleteFile(snapshot.fileName);
  }
}
