import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/Menu';
import type { Vehicle } from '@/domain/log/entities';
import { isShared } from '@/domain/vehicles/garage';
import { useGarage } from '@/hooks/useGarage';

export function SharesMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const garage = useGarage();

  function standing(vehicle: Vehicle): string {
    if (vehicle.role !== 'owner') return t(`sharing.roles.${vehicle.role}`);
    return t(isShared(vehicle) ? 'sharing.shared' : 'sharing.private');
  }

  if (garage.length === 0) return null;
  return (
    <Menu title={t('sharing.title')}>
      {garage.map((vehicle) => (
        <MenuRow
          key={vehicle.id}
          icon="car"
          label={vehicle.name}
          value={standing(vehicle)}
          onPress={() => navigation.navigate('Sharing', { vehicleId: vehicle.id })}
        />
      ))}
    </Menu>
  );
}
