import { Asset } from 'expo-asset';

import type { SheetFonts } from '@/export/timesheetHtml';
import { FONT_ASSETS } from '@/theme/fonts';

/** Loads the fonts that a PDF embeds. `readBase64` reads an asset from its local URI. */
export async function loadSheetFonts(
  readBase64: (uri: string) => Promise<string>,
): Promise<SheetFonts> {
  async function loadFont(assetId: number): Promise<string> {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return readBase64(asset.localUri ?? asset.uri);
  }
  const [regular, bold, extraBold] = await Promise.all([
    loadFont(FONT_ASSETS.Nunito_400Regular),
    loadFont(FONT_ASSETS.Nunito_700Bold),
    loadFont(FONT_ASSETS.Nunito_800ExtraBold),
  ]);
  return { regular, bold, extraBold };
}
