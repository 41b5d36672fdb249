import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { AppServices } from '@/services/appServices';
import { openSession, type Session } from '@/store/session';
import { FONT_ASSETS } from '@/theme/fonts';

/** Loads the data and the fonts behind the splash screen. Undefined until both are there. */
export function useLaunch(services: AppServices): Session | undefined {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [session, setSession] = useState<Session>();
  // The system font is better than an app that never opens.
  const isReady = session !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void openSession(services).then(setSession);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? session : undefined;
}
