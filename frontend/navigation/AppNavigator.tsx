import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DataScope, ScreenDataScope } from '@/components/DataScope';
import { useBackgroundTasks } from '@/hooks/useBackgroundTasks';
import { CsvImportScreen } from '@/screens/CsvImportScreen';
import { CustomerEditScreen } from '@/screens/CustomerEditScreen';
import { CustomersScreen } from '@/screens/CustomersScreen';
import { CustomerTermsScreen } from '@/screens/CustomerTermsScreen';
import { EntriesScreen } from '@/screens/EntriesScreen';
import { EntryEditScreen } from '@/screens/EntryEditScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { PendingSheetsScreen } from '@/screens/PendingSheetsScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { ProjectEditScreen } from '@/screens/ProjectEditScreen';
import { RestoreScreen } from '@/screens/RestoreScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SignatureScreen } from '@/screens/SignatureScreen';
import { TemplateReviewScreen } from '@/screens/TemplateReviewScreen';
import { TimesheetPreviewScreen } from '@/screens/TimesheetPreviewScreen';
import { TimesheetsScreen } from '@/screens/TimesheetsScreen';
import { TrackScreen } from '@/screens/TrackScreen';
import { YearOverviewScreen } from '@/screens/YearOverviewScreen';
import { useIsDark, usePalette } from '@/theme/useTheme';

import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

function renderInDataScope({ children }: { children: ReactElement }) {
  return <ScreenDataScope>{children}</ScreenDataScope>;
}

function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <DataScope isDeferred>
          <TabBar {...props} />
        </DataScope>
      )}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderInDataScope}
    >
      <Tab.Screen name="Track" component={TrackScreen} />
      <Tab.Screen name="Entries" component={EntriesScreen} />
      <Tab.Screen name="Timesheets" component={TimesheetsScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  useBackgroundTasks();
  const { background, primary } = usePalette();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, primary } }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderInDataScope}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
        <Stack.Screen name="TimesheetPreview" component={TimesheetPreviewScreen} />
        {/* A stroke that starts near the left edge must not swipe back. */}
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="PendingSheets" component={PendingSheetsScreen} />
        <Stack.Screen name="YearOverview" component={YearOverviewScreen} />
        <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
        <Stack.Screen name="CustomerTerms" component={CustomerTermsScreen} />
        <Stack.Screen name="ProjectEdit" component={ProjectEditScreen} />
        <Stack.Screen name="TemplateReview" component={TemplateReviewScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
