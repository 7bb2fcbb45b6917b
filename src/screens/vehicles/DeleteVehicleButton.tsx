import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { Vehicle } from '@/domain/log/entities';
import { useFuelHistory } from '@/hooks/useFillUps';
import { useDeleteVehicleById } from '@/hooks/useGarage';
import { askToConfirm } from '@/store/dialog';

export function DeleteVehicleButton({ vehicle, onConfirmed }: { vehicle: Vehicle; onConfirmed: () => void }) {
  const { t } = useTranslation();
  const deleteVehicle = useDeleteVehicleById();
  const history = useFuelHistory(vehicle.id).data;

  async function confirmDelete() {
    const confirmed = await askToConfirm({
      title: t('vehicles.deleteTitle', { name: vehicle.name }),
      message: t('vehicles.deleteDetail', { count: history?.entries.length ?? 0 }),
      confirmLabel: t('vehicles.deleteConfirm'),
      isDestructive: true,
    });
    if (!confirmed) return;
    onConfirmed();
    await deleteVehicle(vehicle.id);
  }

  return (
    <Button preset="danger" icon="trash" label={t('vehicles.delete')} disabled={!history} onPress={confirmDelete} />
  );
}
