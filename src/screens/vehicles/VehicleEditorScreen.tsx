import { useTranslation } from 'react-i18next';
import { PageScroll } from '@/components/Page';
import type { Vehicle } from '@/domain/log/entities';
import { useVehicleAccess } from '@/hooks/useAccess';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { LockNotice } from './LockNotice';
import { OwnerActions } from './OwnerActions';
import { VehicleForm } from './VehicleForm';
import { WithVehicle } from './WithVehicle';

function SavedVehicle({ vehicle }: { vehicle: Vehicle }) {
  const { canEditVehicle, isOwner } = useVehicleAccess(vehicle);
  if (canEditVehicle) return <VehicleForm vehicle={vehicle} />;
  return (
    <PageScroll>
      <LockNotice vehicle={vehicle} />
      {isOwner && <OwnerActions vehicle={vehicle} />}
    </PageScroll>
  );
}

export function VehicleEditorScreen({ route }: ScreenProps<'VehicleEditor'>) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  return (
    <Screen title={t(vehicleId ? 'vehicles.edit' : 'vehicles.new')}>
      {vehicleId ? (
        <WithVehicle id={vehicleId}>{(vehicle) => <SavedVehicle vehicle={vehicle} />}</WithVehicle>
      ) : (
        <VehicleForm />
      )}
    </Screen>
  );
}
