import { isRunningInExpoGo } from 'expo';
import { Image } from 'react-native';

import { deviceCloudBackup } from '@/services/device/deviceCloudBackup';
import { createPhoneServices } from '@dev/phoneServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => {
  const uri = 'http://metro.invalid:8081/assets/?unstable_path=Nunito_400Regular.ttf';
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri, width: 0, height: 0, scale: 1 });
});

it('sends template photos to the Metro server that serves the assets', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const result = createPhoneServices().templateExtractor.extractTemplate(
    { imageBase64: '', language: 'de' },
    { signal: new AbortController().signal },
  );
  await expect(result).rejects.toThrow('offline');
  expect(fetchSpy.mock.lastCall![0]).toBe('http://metro.invalid:8081/extract-template');
});

it('uses iCloud in a development build', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  expect(createPhoneServices().cloudBackup).toBe(deviceCloudBackup);
});

it('uses a stand-in for iCloud in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  expect(await createPhoneServices().cloudBackup.listFileNames()).toEqual([]);
});
