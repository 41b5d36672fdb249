import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../shareSheet';

export const deviceShareSheet: ShareSheet = {
  // iOS takes the type from the file's extension.
  shareFile: ({ uri, fileName }) => shareAsync(uri, { dialogTitle: fileName }),
};
