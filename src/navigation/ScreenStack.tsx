import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { FillUpEditorScreen } from '@/screens/fillUps/FillUpEditorScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';
import { GarageScreen } from '@/screens/vehicles/GarageScreen';
import { VehicleEditorScreen } from '@/screens/vehicles/VehicleEditorScreen';
import { VehicleScreen } from '@/screens/vehicles/VehicleScreen';
import { useFlags } from '@/store/flags';
import { useTheme } from '@/theme/theme';
import type { Routes } from './routes';

const Stack = createStackNavigator<Routes>();

// Each screen draws its own header, so its title and actions come straight from its data.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 }, title: 'Brimlog' };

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

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {onboardingDone ? (
          <>
            <Stack.Screen name="Vehicles" component={GarageScreen} />
            <Stack.Screen name="VehicleDetail" component={VehicleScreen} />
            <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
            <Stack.Screen name="FillUpEditor" component={FillUpEditorScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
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
