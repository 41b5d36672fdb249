import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '../pdfRenderer';
import { loadSheetFonts } from './sheetFonts';
import { consumeTemporaryFile } from './temporaryFiles';

export const devicePdfRenderer: PdfRenderer = {
  loadFonts: () => loadSheetFonts((uri) => new File(uri).base64()),
  async renderPdf({ html, width, height, margins }) {
    const { uri } = await printToFileAsync({ html, width, height, margins });
    return consumeTemporaryFile(uri);
  },
};
