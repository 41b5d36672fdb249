import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../documentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: file.size,
      // File.text() would guess the encoding.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
};
