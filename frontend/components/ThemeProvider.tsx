import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkPaperTheme, lightPaperTheme } from '@/theme/paperTheme';
import { DarkModeContext } from '@/theme/useTheme';

import { AppToaster } from './AppToaster';

/** Provides the theme and hosts the overlays: Paper's portals and, above them, the toasts. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <DarkModeContext value={isDark}>
      <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>{children}</PaperProvider>
      <AppToaster />
    </DarkModeContext>
  );
}
