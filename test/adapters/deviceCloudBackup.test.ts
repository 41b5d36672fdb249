import { deviceCloudBackup } from '@/services/device/deviceCloudBackup';

import { createCacheFile } from './cacheFiles';
import { cloudKitModule, container, resetContainer } from './cloudKitModule';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const { cloudKitModule } = jest.requireActual('./cloudKitModule');
  return {
    ...registry,
    get: (name: string) => (name === 'CloudStorageCloudKit' ? cloudKitModule : registry.get(name)),
  };
});

beforeEach(resetContainer);

describe('listFileNames', () => {
  it('returns no names while the Documents directory is missing', async () => {
    container.files = undefined;
    expect(await deviceCloudBackup.listFileNames()).toEqual([]);
  });

  it('lists a placeholder under the name of its file', async () => {
    container.files!.set('a.json', '{}').set('.b.json.icloud', '');
    expect(await deviceCloudBackup.listFileNames()).toEqual(['a.json', 'b.json']);
  });
});

describe('saveFile', () => {
  it('creates the Documents directory for the first backup', async () => {
    container.files = undefined;
    await deviceCloudBackup.saveFile('a.json', createCacheFile('Müller').uri);
    expect(container.files).toEqual(new Map([['a.json', 'Müller']]));
  });

  it('replaces a backup of the same name', async () => {
    container.files!.set('a.json', 'old');
    await deviceCloudBackup.saveFile('a.json', createCacheFile('new').uri);
    expect(container.files!.get('a.json')).toBe('new');
  });

  it('reports a full disk and keeps the previous backup', async () => {
    container.files!.set('a.json', 'old');
    container.isDiskFull = true;
    const result = deviceCloudBackup.saveFile('a.json', createCacheFile('new').uri);
    await expect(result).rejects.toMatchObject({ failure: 'noSpace' });
    expect(container.files!.get('a.json')).toBe('old');
  });
});

describe('readText', () => {
  it('returns the text of a downloaded file', async () => {
    container.files!.set('a.json', '{}');
    expect(await deviceCloudBackup.readText('a.json')).toBe('{}');
  });

  it('requests the download of a placeholder and returns undefined', async () => {
    container.files!.set('.a.json.icloud', '');
    expect(await deviceCloudBackup.readText('a.json')).toBeUndefined();
    expect(cloudKitModule.triggerSync).toHaveBeenLastCalledWith('a.json', 'documents');
  });

  it('rejects for a file that is not in iCloud', async () => {
    await expect(deviceCloudBackup.readText('a.json')).rejects.toMatchObject({
      failure: 'unknown',
    });
  });
});

describe('deleteFile', () => {
  it.each(['a.json', '.a.json.icloud'])('deletes a file that is listed as %s', async (name) => {
    container.files!.set(name, '').set('b.json', '');
    await deviceCloudBackup.deleteFile('a.json');
    expect([...container.files!.keys()]).toEqual(['b.json']);
  });

  it('accepts a file that is already deleted', async () => {
    await expect(deviceCloudBackup.deleteFile('a.json')).resolves.toBeUndefined();
  });
});

describe.each(
  Object.entries({
    listFileNames: () => deviceCloudBackup.listFileNames(),
    saveFile: () => deviceCloudBackup.saveFile('a.json', createCacheFile().uri),
    readText: () => deviceCloudBackup.readText('a.json'),
    deleteFile: () => deviceCloudBackup.deleteFile('a.json'),
  }),
)('%s without iCloud', (_name, runOperation) => {
  it('rejects with notSignedIn while the user is signed out', async () => {
    container.isSignedIn = false;
    await expect(runOperation()).rejects.toMatchObject({ failure: 'notSignedIn' });
  });

  it('rejects with notSignedIn while iCloud Drive is off for the app', async () => {
    container.isDriveEnabled = false;
    await expect(runOperation()).rejects.toMatchObject({ failure: 'notSignedIn' });
  });

  it('rejects with unknown if the availability check fails', async () => {
    jest.spyOn(cloudKitModule, 'isCloudAvailable').mockRejectedValueOnce(new Error('failed'));
    await expect(runOperation()).rejects.toMatchObject({ failure: 'unknown' });
  });
});
