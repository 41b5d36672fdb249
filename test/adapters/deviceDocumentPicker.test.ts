import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deviceDocumentPicker } from '@/services/device/deviceDocumentPicker';

import { createCacheFile } from './cacheFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickFile({ uri }: File) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'Zeiten.csv', lastModified: 0 }],
  });
  return (await deviceDocumentPicker.pickDocument(['text/csv']))!;
}

it('requests a readable copy of the given MIME types', async () => {
  await pickFile(createCacheFile());
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['text/csv'],
    copyToCacheDirectory: true,
  });
});

it('returns the original file name and the size in bytes', async () => {
  expect(await pickFile(createCacheFile('ü'))).toMatchObject({
    fileName: 'Zeiten.csv',
    byteCount: 2,
  });
});

it.each([
  ['UTF-8', [0xc3, 0xbc], 'ü'],
  ['a byte order mark', [0xef, 0xbb, 0xbf, 0x41], 'A'],
  ['an invalid byte', [0x4d, 0xfc, 0x6c], 'M\ufffdl'],
  ['no content', [], ''],
])('decodes a file with %s', async (_name, bytes, expectedText) => {
  const picked = await pickFile(createCacheFile(Uint8Array.from(bytes)));
  expect(await picked.readText()).toBe(expectedText);
});

it('deletes the cached copy after reading it', async () => {
  const file = createCacheFile();
  await (await pickFile(file)).readText();
  expect(file.exists).toBe(false);
});

it('returns the text even if the cached copy cannot be deleted', async () => {
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Unable to delete');
  });
  expect(await (await pickFile(createCacheFile('text'))).readText()).toBe('text');
});

it('returns undefined when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceDocumentPicker.pickDocument(['text/csv'])).toBeUndefined();
});

it('rejects when the picker fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Picking in progress'));
  await expect(deviceDocumentPicker.pickDocument(['text/csv'])).rejects.toThrow('in progress');
});
