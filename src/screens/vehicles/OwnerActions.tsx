import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { Vehicle } from '@/domain/log/entities';
import { usePaidGate } from '@/hooks/useAccess';
import { useFuelHistory } from '@/hooks/useFillUps';
import { useArchiveVehicle, useDeleteVehicleById, useUnarchiveVehicle } from '@/hooks/useGarage';
import type { StackNavigation } from '@/navigation/routes';
import { askToConfirm } from '@/store/dialog';

export function OwnerActions({ vehicle, beforeDelete }: { vehicle: Vehicle; beforeDelete?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const ifRoom = usePaidGate('vehicles');
  const archiveVehicle = useArchiveVehicle();
  const unarchiveVehicle = useUnarchiveVehicle();
  const deleteVehicle = useDeleteVehicleById();
  const history = useFuelHistory(vehicle.id).data;

  async function archive() {
    await archiveVehicle(vehicle.id);
    navigation.popTo('Vehicles');
  }

  async function unarchive() {
    await unarchiveVehicle(vehicle.id);
    navigation.popTo('Vehicles');
  }

  async function confirmDelete() {
    const confirmed = await askToConfirm({
      title: t('vehicles.deleteTitle', { name: vehicle.name }),
      message: t('vehicles.deleteDetail', { count: history?.entries.length ?? 0 }),
      confirmLabel: t('vehicles.deleteConfirm'),
      isDestructive: true,
    });
    if (!confirmed) return;
    beforeDelete?.();
    navigation.popTo('Vehicles');
    await deleteVehicle(vehicle.id);
  }

  return (
    <>
      {vehicle.status === 'active' ? (
        <Button preset="outline" icon="archive" label={t('vehicles.archive')} onPress={archive} />
      ) : (
        <Button preset="outline" icon="box-open" label={t('vehicles.unarchive')} onPress={() => ifRoom(unarchive)} />
      )}
      <Button preset="danger" icon="trash" label={t('vehicles.delete')} disabled={!history} onPress={confirmDelete} />
    </>
  );
}
