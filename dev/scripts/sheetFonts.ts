import { readFileSync } from 'node:fs';

import type { SheetFonts } from '@/export/timesheetHtml';

function readFont(weight: string): string {
  return readFileSync(
    require.resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`),
    'base64',
  );
}

export function readSheetFonts(): SheetFonts {
  return {
    regular: readFont('400Regular'),
    bold: readFont('700Bold'),
    extraBold: readFont('800ExtraBold'),
  };
}
