import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { DateField } from '@/components/forms/DateField';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import type { Vehicle } from '@/domain/log/entities';
import { useArchiveVehicle } from '@/hooks/useGarage';
import { currencySymbol } from '@/i18n/format';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import type { VehicleData } from '@contract/rows';
import { useVehicleForm } from './useVehicleForm';
import { WithLogbook } from './WithLogbook';

function ArchiveForm({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const archiveVehicle = useArchiveVehicle();
  const { control, handleSubmit } = useVehicleForm(vehicle);

  async function archive({ soldOn, soldPrice }: VehicleData) {
    await archiveVehicle({ id: vehicle.id, soldOn, soldPrice });
    navigation.popTo('Vehicles');
  }

  return (
    <Form submitLabel={t('vehicles.archiveConfirm')} onSubmit={handleSubmit(archive)}>
      <AppText color="muted">{t('vehicles.archiveDetail', { name: vehicle.name })}</AppText>
      <DateField control={control} name="soldOn" label={t('vehicles.soldOn')} isOptional />
      <TextField
        control={control}
        name="soldPrice"
        label={t('vehicles.soldPrice')}
        inputMode="decimal"
        unit={currencySymbol(vehicle.currency)}
      />
    </Form>
  );
}

export function ArchiveScreen({ route }: ScreenProps<'ArchiveVehicle'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('vehicles.archive')}>
      <WithLogbook id={route.params.vehicleId}>{({ vehicle }) => <ArchiveForm vehicle={vehicle} />}</WithLogbook>
    </Screen>
  );
}
