import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { VehicleForm } from './VehicleForm';
import { WithVehicle } from './WithVehicle';

export function VehicleEditorScreen({ route }: ScreenProps<'VehicleEditor'>) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  return (
    <Screen title={t(vehicleId ? 'vehicles.edit' : 'vehicles.new')}>
      {vehicleId ? (
        <WithVehicle id={vehicleId}>{(vehicle) => <VehicleForm vehicle={vehicle} />}</WithVehicle>
      ) : (
        <VehicleForm />
      )}
    </Screen>
  );
}
