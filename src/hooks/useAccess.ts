import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@/domain/log/entities';
import { hasRoomForVehicle, type Standing, vehicleAccess, type VehicleAccess } from '@/domain/tier/access';
import type { PaidFeature } from '@/domain/tier/entitlement';
import { useGarage } from './useGarage';
import { useConfirmPaid, usePlan } from './usePlan';
import { useSettings } from './useSettings';

function useStanding(): Standing {
  return { garage: useGarage(), isPaid: usePlan().isPaid, editableVehicleId: useSettings().editableVehicleId };
}

export function useVehicleAccess(vehicle: Vehicle): VehicleAccess {
  return vehicleAccess(vehicle, useStanding());
}

/** Gives a function that runs an action if the driver's tier allows the feature, and opens Upgrade if not. */
export function usePaidGate(feature: PaidFeature) {
  const navigation = useNavigation();
  const standing = useStanding();
  const confirmPaid = useConfirmPaid();
  const isAllowed = feature === 'vehicles' ? hasRoomForVehicle(standing) : standing.isPaid;

  return async function ifAllowed(action?: () => unknown): Promise<void> {
    if (isAllowed || (await confirmPaid())) await action?.();
    else navigation.navigate('Upgrade', { feature });
  };
}
