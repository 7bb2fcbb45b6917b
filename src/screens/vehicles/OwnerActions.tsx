import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { Logbook } from '@/domain/log/logbook';
import { usePaidGate } from '@/hooks/useAccess';
import { useDeleteVehicleById, useUnarchiveVehicle } from '@/hooks/useGarage';
import type { StackNavigation } from '@/navigation/routes';
import { askToConfirm } from '@/store/dialog';

export function OwnerActions({ logbook, beforeDelete }: { logbook: Logbook; beforeDelete?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const ifRoom = usePaidGate('vehicles');
  const unarchiveVehicle = useUnarchiveVehicle();
  const deleteVehicle = useDeleteVehicleById();
  const { vehicle, history, records } = logbook;

  function archive() {
    navigation.navigate('ArchiveVehicle', { vehicleId: vehicle.id });
  }

  async function unarchive() {
    await unarchiveVehicle(vehicle.id);
    navigation.popTo('Vehicles');
  }

  async function confirmDelete() {
    const confirmed = await askToConfirm({
      title: t('vehicles.deleteTitle', { name: vehicle.name }),
      message: t('vehicles.deleteDetail', { count: history.entries.length + records.length }),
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
      <Button preset="danger" icon="trash" label={t('vehicles.delete')} onPress={confirmDelete} />
    </>
  );
}
