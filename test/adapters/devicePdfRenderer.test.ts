import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';

import { devicePdfRenderer } from '@/services/device/devicePdfRenderer';

import { createCacheFile } from './cacheFiles';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('@/theme/fonts', () => ({
  FONT_ASSETS: { Nunito_400Regular: 400, Nunito_700Bold: 700, Nunito_800ExtraBold: 800 },
}));

const PRINT_DOCUMENT = {
  html: '<p>Nachweis</p>',
  width: 595,
  height: 842,
  margins: { top: 1, right: 2, bottom: 3, left: 4 },
};

function mockPrintedFile() {
  const file = createCacheFile(Uint8Array.of(0x25, 0x50));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

it('passes the page size and the margins, which iOS does not take from CSS', async () => {
  mockPrintedFile();
  await devicePdfRenderer.renderPdf(PRINT_DOCUMENT);
  expect(printToFileAsync).toHaveBeenLastCalledWith(PRINT_DOCUMENT);
});

it('returns the bytes of the printed file', async () => {
  mockPrintedFile();
  expect([...(await devicePdfRenderer.renderPdf(PRINT_DOCUMENT))]).toEqual([0x25, 0x50]);
});

it('deletes the printed file', async () => {
  const file = mockPrintedFile();
  await devicePdfRenderer.renderPdf(PRINT_DOCUMENT);
  expect(file.exists).toBe(false);
});

it('rejects when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PDF not rendered'));
  await expect(devicePdfRenderer.renderPdf(PRINT_DOCUMENT)).rejects.toThrow('not rendered');
});

it('loads each font weight as base64 from its local file', async () => {
  jest.mocked(Asset.fromModule).mockImplementation((assetId) => {
    const localUri = createCacheFile(String(assetId)).uri;
    return { downloadAsync: async () => ({ localUri }) } as Asset;
  });
  expect(await devicePdfRenderer.loadFonts()).toEqual({
    regular: btoa('400'),
    bold: btoa('700'),
    extraBold: btoa('800'),
  });
});
