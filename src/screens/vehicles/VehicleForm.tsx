import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/forms/Form';
import type { Logbook } from '@/domain/log/logbook';
import { blankVehicle } from '@/domain/vehicles/vehicleForm';
import { useSaveVehicle } from '@/hooks/useGarage';
import { useSettings } from '@/hooks/useSettings';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { signalSaved } from '@/services/haptics';
import type { VehicleData } from '@contract/rows';
import { OwnerActions } from './OwnerActions';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

export function VehicleForm({ logbook }: { logbook?: Logbook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const vehicle = logbook?.vehicle;
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const { control, handleSubmit, formState } = useVehicleForm(vehicle ?? blankVehicle(settings));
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
      {logbook && <OwnerActions logbook={logbook} beforeDelete={allowLeaving} />}
    </Form>
  );
}
