/** Stand-ins for the share sheet, the document picker and the PDF renderer. */
import { loadSheetFonts } from '@/services/device/sheetFonts';
import type { DocumentPicker } from '@/services/documentPicker';
import type { PdfRenderer } from '@/services/pdfRenderer';
import type { ShareSheet } from '@/services/shareSheet';

import type { MemoryDirectory } from '../standIns/memoryFiles';

export function createDownloadShareSheet(directory: MemoryDirectory): ShareSheet {
  return {
    async shareFile({ fileName }) {
      const content = directory.files.get(fileName) ?? '';
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content as BlobPart]));
      link.download = fileName;
      link.click();
    },
  };
}

export const fileInputDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { fileName: file.name, byteCount: file.size, readText: () => file.text() });
      };
      input.click();
    }),
};

async function fetchBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Prints through dev/scripts/servePdfRenderer.ts. */
export const loopbackPdfRenderer: PdfRenderer = {
  loadFonts: () => loadSheetFonts(fetchBase64),
  async renderPdf(printDocument) {
    const response = await fetch('/render-pdf', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(printDocument),
    });
    if (!response.ok) throw new Error(`POST /render-pdf returned status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
