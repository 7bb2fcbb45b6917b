import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useGarage } from '@/hooks/useGarage';
import { HeaderBar } from '@/navigation/HeaderBar';
import type { ScreenProps } from '@/navigation/routes';
import { VehicleTabs } from '@/navigation/VehicleTabs';
import { WithLogbook } from './WithLogbook';

export function VehicleScreen({ navigation, route }: ScreenProps<'VehicleDetail'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const vehicle = useGarage().find(({ id }) => id === vehicleId);

  return (
    <>
      <HeaderBar title={vehicle?.name ?? t('vehicles.title')}>
        {vehicle && (
          <IconButton
            icon="user-friends"
            label={t('sharing.title')}
            onPress={() => navigation.navigate('Sharing', { vehicleId })}
          />
        )}
        {vehicle?.role === 'owner' && (
          <IconButton
            icon="pen"
            label={t('vehicles.edit')}
            onPress={() => navigation.navigate('VehicleEditor', { vehicleId })}
          />
        )}
      </HeaderBar>
      <WithLogbook id={vehicleId}>{(logbook) => <VehicleTabs logbook={logbook} />}</WithLogbook>
    </>
  );
}
