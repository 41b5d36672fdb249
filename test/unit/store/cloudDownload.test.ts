import { downloadCloudFile, getCloudFileName, listCloudFiles } from '@/store/backup/cloudFiles';
import { createMemoryCloud } from '@dev/standIns/memoryCloud';
import { createMemoryDirectory } from '@dev/standIns/memoryFiles';

const FILE_NAME = getCloudFileName('2026-03-10', 'abcdefabcdef');

function createCloudWithPendingFile() {
  const cloud = createMemoryCloud(createMemoryDirectory());
  cloud.files.set(FILE_NAME, 'content');
  cloud.pendingDownloads.add(FILE_NAME);
  return cloud;
}

function createUnresponsiveCloud() {
  return { ...createCloudWithPendingFile(), readText: () => new Promise<never>(() => undefined) };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('lists only files with a backup name and a valid date', async () => {
  const cloud = createCloudWithPendingFile();
  cloud.files.set('notes.txt', '').set(getCloudFileName('2026-13-40', 'abc'), '');
  expect(await listCloudFiles(cloud)).toEqual([
    { fileName: FILE_NAME, date: '2026-03-10', installationId: 'abcdefabcdef' },
  ]);
});

it('waits for a file that is not downloaded yet', async () => {
  const cloud = createCloudWithPendingFile();
  const download = downloadCloudFile(cloud, FILE_NAME, new AbortController().signal);
  await jest.advanceTimersByTimeAsync(59_000);
  cloud.pendingDownloads.clear();
  await jest.advanceTimersByTimeAsync(500);
  expect(await download).toBe('content');
});

it("rejects with the container's failure", async () => {
  const cloud = createMemoryCloud(createMemoryDirectory(), () => 'notSignedIn');
  await expect(
    downloadCloudFile(cloud, FILE_NAME, new AbortController().signal),
  ).rejects.toMatchObject({ failure: 'notSignedIn' });
});

describe.each([
  ['a file that stays pending', createCloudWithPendingFile],
  ['a read that never settles', createUnresponsiveCloud],
])('with %s', (_name, createCloud) => {
  it('times out after 60 seconds', async () => {
    const download = downloadCloudFile(createCloud(), FILE_NAME, new AbortController().signal);
    const failure = download.catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await failure).toMatchObject({ failure: 'timeout' });
  });

  it('resolves with undefined on cancellation', async () => {
    const controller = new AbortController();
    const download = downloadCloudFile(createCloud(), FILE_NAME, controller.signal);
    await jest.advanceTimersByTimeAsync(1200);
    controller.abort();
    expect(await download).toBeUndefined();
  });
});

it('stops polling after cancellation', async () => {
  const controller = new AbortController();
  const download = downloadCloudFile(createCloudWithPendingFile(), FILE_NAME, controller.signal);
  controller.abort();
  await download;
  await jest.advanceTimersByTimeAsync(500);
  expect(jest.getTimerCount()).toBe(0);
});
