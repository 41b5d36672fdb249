import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies } from './fonts';
import { darkPalette, lightPalette, type Palette } from './palette';

const bodyFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});
const fonts = {
  ...bodyFonts,
  labelLarge: { ...bodyFonts.labelLarge, fontFamily: fontFamilies.bold },
};

/** Sets every Material colour, so none of Paper's default violet remains. */
function createPaperTheme(base: MD3Theme, palette: Palette): MD3Theme {
  const { surface } = palette;
  return {
    ...base,
    fonts,
    roundness: 4,
    colors: {
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.primaryContainer,
      onTertiaryContainer: palette.onPrimaryContainer,
      onBackground: palette.onSurface,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      inversePrimary: palette.primaryContainer,
      shadow: base.colors.shadow,
      scrim: base.colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightPaperTheme = createPaperTheme(MD3LightTheme, lightPalette);
export const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkPalette);
