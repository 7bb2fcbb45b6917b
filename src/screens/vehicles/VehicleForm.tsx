import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/forms/Form';
import type { Vehicle } from '@/domain/log/entities';
import {
  blankVehicle,
  vehicleFormSchema,
  type VehicleFormValues,
  vehicleFormValues,
} from '@/domain/vehicles/vehicleForm';
import { useSaveVehicle } from '@/hooks/useGarage';
import { useSettings } from '@/hooks/useSettings';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { signalSaved } from '@/services/haptics';
import type { VehicleData } from '@contract/rows';
import { OwnerActions } from './OwnerActions';
import { VehicleFields } from './VehicleFields';

export function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const original = vehicle ?? blankVehicle(settings);

  const { control, handleSubmit, formState } = useForm<VehicleFormValues, unknown, VehicleData>({
    defaultValues: vehicleFormValues(original, settings.volumeUnit),
    resolver: (values, ...rest) =>
      zodResolver(vehicleFormSchema(original, values, settings.volumeUnit))(values, ...rest),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  async function save(data: VehicleData) {
    await saveVehicle(data);
    signalSaved();
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Form submitLabel={t('vehicles.save')} onSubmit={handleSubmit(save)}>
      <VehicleFields control={control} vehicle={vehicle} />
      {vehicle && <OwnerActions vehicle={vehicle} beforeDelete={allowLeaving} />}
    </Form>
  );
}
