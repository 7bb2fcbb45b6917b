import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { FuelTab } from '../fillUps/FuelTab';
import { WithVehicle } from './WithVehicle';

export function VehicleScreen({ navigation, route }: ScreenProps<'VehicleDetail'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const edit = (
    <IconButton
      icon="pen"
      label={t('vehicles.edit')}
      onPress={() => navigation.navigate('VehicleEditor', { vehicleId })}
    />
  );

  return (
    <WithVehicle id={vehicleId}>
      {(vehicle) => (
        <Screen title={vehicle.name} actions={edit}>
          <FuelTab vehicle={vehicle} />
        </Screen>
      )}
    </WithVehicle>
  );
}
