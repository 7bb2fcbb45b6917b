import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Period } from '@/domain/analytics/period';
import type { PaidFeature } from '@/domain/tier/entitlement';

export type VehicleTabRoutes = { Fuel: undefined; Records: undefined; Stats: undefined };

export type Routes = {
  Onboarding: undefined;
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string } & NavigatorScreenParams<VehicleTabRoutes>;
  ArchiveVehicle: { vehicleId: string };
  Sharing: { vehicleId: string };
  Ownership: { vehicleId: string };
  /** `followsId` names the record whose due item this one settles. */
  RecordEditor: { vehicleId: string; recordId?: string; followsId?: string };
  VehicleEditor: { vehicleId?: string } | undefined;
  FillUpEditor: { vehicleId: string; fillUpId?: string };
  Scan: undefined;
  Analytics: undefined;
  Map: Period & { vehicleId?: string };
  Settings: undefined;
  ImportExport: undefined;
  Backup: undefined;
  Sync: undefined;
  Upgrade: { feature: PaidFeature } | undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
export type StackNavigation = StackNavigationProp<Routes>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the app's routes from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges with the library's.
    interface RootParamList extends Routes {}
  }
}
