import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';

export const DarkModeContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(DarkModeContext);
}

export function usePalette(): Palette {
  return useIsDark() ? darkPalette : lightPalette;
}

/** Returns a hook for styles that depend on the palette. Both variants are created once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightPalette));
  const darkStyles = StyleSheet.create(defineStyles(darkPalette));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
