import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DataScope } from '@/components/DataScope';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ConfirmProvider } from '@/components/modals/ConfirmProvider';
import { ThemeProvider } from '@/components/ThemeProvider';
import { useLaunch } from '@/hooks/useLaunch';
import { SessionContext } from '@/hooks/useSession';
import { useStorageStatus } from '@/hooks/useStorageStatus';
import { getLocalizer } from '@/locales/localizer';
import { selectLanguage } from '@/locales/translation';
import { AppNavigator } from '@/navigation/AppNavigator';
import { CrashScreen } from '@/screens/CrashScreen';
import { NewerVersionScreen } from '@/screens/NewerVersionScreen';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { AppServices } from '@/services/appServices';

const ROOT_SCREENS = {
  ready: AppNavigator,
  needsRecovery: RecoveryScreen,
  newerVersion: NewerVersionScreen,
};

function RootScreen() {
  const Screen = ROOT_SCREENS[useStorageStatus()];
  return <Screen />;
}

export function App({ services }: { services: AppServices }) {
  const session = useLaunch(services);
  if (!session) return null;

  return (
    <SessionContext value={session}>
      <I18nextProvider i18n={getLocalizer(selectLanguage(services.getLanguageCode())).i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="light" />
            {/* The boundary encloses the portal host, so it also catches errors in dialogs. */}
            <ErrorBoundary
              renderFallback={(reset) => (
                <ThemeProvider>
                  <CrashScreen onReset={reset} />
                </ThemeProvider>
              )}
            >
              <DataScope>
                <ThemeProvider>
                  <ConfirmProvider>
                    <RootScreen />
                  </ConfirmProvider>
                </ThemeProvider>
              </DataScope>
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </SessionContext>
  );
}
