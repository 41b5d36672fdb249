import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../documentPicker';
import { consumeTemporaryFile } from './temporaryFiles';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;
    return {
      fileName: asset.name,
      byteCount: new File(asset.uri).size,
      // File.text() would guess the encoding.
      readText: async () => new TextDecoder().decode(await consumeTemporaryFile(asset.uri)),
    };
  },
};
