import type { PrintDocument, SheetFonts } from '@/export/timesheetHtml';

export interface PdfRenderer {
  loadFonts(): Promise<SheetFonts>;
  renderPdf(printDocument: PrintDocument): Promise<Uint8Array>;
}
