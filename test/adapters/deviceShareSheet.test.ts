import { shareAsync } from 'expo-sharing';

import { deviceShareSheet } from '@/services/device/deviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/files/a.pdf', fileName: 'a.pdf' };

it('shares the file under its name', async () => {
  await deviceShareSheet.shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { dialogTitle: 'a.pdf' });
});

it('rejects when the sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('File is not readable'));
  await expect(deviceShareSheet.shareFile(FILE)).rejects.toThrow('not readable');
});
