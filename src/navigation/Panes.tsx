import type { NavigationState } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { GaragePane } from '@/screens/vehicles/GaragePane';
import { themedStyles } from '@/theme/theme';
import { useIsWide } from '@/theme/useIsWide';

const vehicleParams = z.object({ vehicleId: z.string() });

/** Puts the vehicles beside the stack on a wide screen. The stack keeps its place in the tree, and so its state. */
export function Panes({ state, children }: PropsWithChildren<{ state: NavigationState }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSidePane = useIsWide() && state.routeNames.includes('Vehicles');
  const openVehicleId = vehicleParams.safeParse(state.routes[state.index]?.params).data?.vehicleId;
  const mainInsets = useMemo(() => (hasSidePane ? { ...insets, left: 0 } : insets), [hasSidePane, insets]);

  return (
    <View style={styles.panes}>
      {hasSidePane && (
        <View style={[styles.side, { width: SIDE_PANE_WIDTH + insets.left }]}>
          <SafeAreaInsetsContext value={{ ...insets, right: 0 }}>
            <GaragePane openVehicleId={openVehicleId} />
          </SafeAreaInsetsContext>
        </View>
      )}
      <View style={styles.main}>
        <SafeAreaInsetsContext value={mainInsets}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const SIDE_PANE_WIDTH = 360;

const useStyles = themedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { borderRightWidth: 1, borderColor: palette.border },
  main: { flex: 1, overflow: 'hidden' },
}));
