import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Form } from '@/components/forms/Form';
import type { Vehicle } from '@/domain/log/entities';
import {
  blankVehicle,
  vehicleFormSchema,
  type VehicleFormValues,
  vehicleFormValues,
} from '@/domain/vehicles/vehicleForm';
import { useApp } from '@/hooks/useApp';
import { useSaveVehicle } from '@/hooks/useGarage';
import { useSettings } from '@/hooks/useSettings';
import type { StackNavigation } from '@/navigation/routes';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { signalSaved } from '@/services/haptics';
import type { VehicleData } from '@contract/rows';
import { DeleteVehicleButton } from './DeleteVehicleButton';
import { VehicleFields } from './VehicleFields';

export function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { newId } = useApp();
  const settings = useSettings();
  const saveVehicle = useSaveVehicle();
  const [id] = useState(() => vehicle?.id ?? newId());
  const original = vehicle ?? blankVehicle(settings);

  const { control, handleSubmit, formState } = useForm<VehicleFormValues, unknown, VehicleData>({
    defaultValues: vehicleFormValues(original, settings.volumeUnit),
    resolver: (values, ...rest) =>
      zodResolver(vehicleFormSchema(original, values, settings.volumeUnit))(values, ...rest),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function leaveForGarage() {
    allowLeaving();
    navigation.popTo('Vehicles');
  }

  async function save(data: VehicleData) {
    await saveVehicle({ id, data });
    signalSaved();
    allowLeaving();
    navigation.goBack();
  }

  async function toggleArchived(data: VehicleData) {
    await saveVehicle({ id, data: { ...data, status: data.status === 'active' ? 'archived' : 'active' } });
    leaveForGarage();
  }

  return (
    <Form submitLabel={t('vehicles.save')} onSubmit={handleSubmit(save)}>
      <VehicleFields control={control} vehicle={vehicle} />
      {vehicle && (
        <>
          <Button
            preset="outline"
            icon="archive"
            label={t(vehicle.status === 'active' ? 'vehicles.archive' : 'vehicles.unarchive')}
            onPress={handleSubmit(toggleArchived)}
          />
          <DeleteVehicleButton vehicle={vehicle} onConfirmed={leaveForGarage} />
        </>
      )}
    </Form>
  );
}
