import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from '@/services/device/deviceFileStore';

const { cache, snapshots } = createDeviceFileStore();
const snapshotDirectory = new Directory(Paths.document, 'snapshots');

/** A full disk leaves a truncated file behind. */
function failNextWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.create({ overwrite: true });
    throw new Error('No space left on device');
  });
}

afterEach(() => {
  if (snapshotDirectory.exists) snapshotDirectory.delete();
});

it('lists no files before the directory exists', async () => {
  expect(await snapshots.listFileNames()).toEqual([]);
});

it('replaces the content of an existing file', async () => {
  await snapshots.writeFile('a.json', 'old');
  await snapshots.writeFile('a.json', 'Müller');
  expect(await snapshots.readText('a.json')).toBe('Müller');
});

it('returns the URI of the written bytes, in the cache directory', async () => {
  const uri = await cache.writeFile('Müller.pdf', Uint8Array.of(0, 255));
  expect(uri).toBe(`${Paths.cache.uri}files/M%C3%BCller.pdf`);
  expect([...(await new File(uri).bytes())]).toEqual([0, 255]);
});

it('keeps the previous content when a write fails', async () => {
  await snapshots.writeFile('a.json', 'old');
  failNextWrite();
  await expect(snapshots.writeFile('a.json', 'new')).rejects.toThrow('No space');
  expect(await snapshots.readText('a.json')).toBe('old');
});

it('leaves no partial file when a write fails', async () => {
  failNextWrite();
  await expect(snapshots.writeFile('a.json', 'new')).rejects.toThrow('No space');
  expect(snapshotDirectory.list()).toEqual([]);
});

it('does not list the partial file of an interrupted write', async () => {
  await snapshots.writeFile('a.json', '{}');
  new File(snapshotDirectory, 'b.json.partial').write('{');
  expect(await snapshots.listFileNames()).toEqual(['a.json']);
});

it('rejects when reading a missing file', async () => {
  await expect(snapshots.readText('a.json')).rejects.toThrow('does not exist');
});

it('deletes a file', async () => {
  await snapshots.writeFile('a.json', '{}');
  await snapshots.deleteFile('a.json');
  expect(await snapshots.listFileNames()).toEqual([]);
});

it('accepts deleting a missing file', async () => {
  await expect(snapshots.deleteFile('a.json')).resolves.toBeUndefined();
});
