import { execFileSync } from 'node:child_process';

/** Returns the text of each page, with each table row on its own line. Needs poppler's pdftotext. */
export function readPdfPages(bytes: Uint8Array): string[] {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}
