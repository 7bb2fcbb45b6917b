import { DefaultTheme, NavigationContainer, type Theme, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { AnalyticsScreen } from '@/screens/analytics/AnalyticsScreen';
import { MapScreen } from '@/screens/analytics/MapScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { FillUpEditorScreen } from '@/screens/fillUps/FillUpEditorScreen';
import { ImportExportScreen } from '@/screens/importExport/ImportExportScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { OwnershipScreen } from '@/screens/records/OwnershipScreen';
import { RecordEditorScreen } from '@/screens/records/RecordEditorScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SharingScreen } from '@/screens/sharing/SharingScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';
import { ArchiveScreen } from '@/screens/vehicles/ArchiveScreen';
import { GarageScreen } from '@/screens/vehicles/GarageScreen';
import { VehicleEditorScreen } from '@/screens/vehicles/VehicleEditorScreen';
import { VehicleScreen } from '@/screens/vehicles/VehicleScreen';
import { useFlags } from '@/store/flags';
import { useTheme } from '@/theme/theme';
import { useReducedMotion } from '@/theme/useReducedMotion';
import { LINKS } from './links';
import { Panes } from './Panes';
import type { Routes } from './routes';
import { screenLayout } from './screenLayout';
import { useDesktopKeys } from './useDesktopKeys';
import { useReminderTaps } from './useReminderTaps';

const Stack = createStackNavigator<Routes>();

const SCREEN_OPTIONS = {
  title: 'Brimlog',
  cardStyle: { flex: 1 },
  // Each screen draws its own header, so its title and actions come straight from its data.
  headerShown: false,
  // A browser gives a detached screen no size, and a list whose rows have no height draws all of them.
  ...Platform.select({ web: { detachPreviousScreen: false } }),
};

/** Opening an editor for something else then adds a screen, instead of replacing one that holds typing. */
function whatIsEdited({ params }: { params: object | undefined }): string {
  return JSON.stringify(params ?? {});
}

/** Without the app's colours here, pale edges show during transitions. */
function useNavigationTheme(): Theme {
  const { scheme, palette } = useTheme();
  return useMemo(() => {
    const { accent, page, surface, text, border, bad } = palette;
    const colors = { primary: accent, background: page, card: surface, text, border, notification: bad };
    return { ...DefaultTheme, dark: scheme === 'dark', colors };
  }, [scheme, palette]);
}

export function ScreenStack() {
  const theme = useNavigationTheme();
  const onboardingDone = useFlags((flags) => flags.onboardingDone);
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  // Desktop has no transitions, and on iOS "none" would also turn off swiping back.
  const animation = useReducedMotion() && Platform.OS !== 'web' ? 'fade' : undefined;
  useReminderTaps(navigation, isReady);
  useDesktopKeys(navigation);

  return (
    <NavigationContainer ref={navigation} theme={theme} linking={LINKS} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, animation }}
        screenLayout={screenLayout}
        layout={({ state, children }) => <Panes state={state}>{children}</Panes>}
      >
        {onboardingDone ? (
          <>
            <Stack.Screen name="Vehicles" component={GarageScreen} />
            <Stack.Screen name="VehicleDetail" component={VehicleScreen} />
            <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} getId={whatIsEdited} />
            <Stack.Screen name="FillUpEditor" component={FillUpEditorScreen} getId={whatIsEdited} />
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="RecordEditor" component={RecordEditorScreen} getId={whatIsEdited} />
            <Stack.Screen name="ArchiveVehicle" component={ArchiveScreen} />
            <Stack.Screen name="Ownership" component={OwnershipScreen} />
            <Stack.Screen name="Sharing" component={SharingScreen} />
            <Stack.Screen name="Analytics" component={AnalyticsScreen} />
            <Stack.Screen name="Map" component={MapScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ImportExport" component={ImportExportScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={WelcomeScreen} />
        )}
        <Stack.Screen name="Privacy" component={LegalScreen} />
        <Stack.Screen name="Terms" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
