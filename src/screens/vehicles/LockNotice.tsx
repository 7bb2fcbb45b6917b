import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { Vehicle } from '@/domain/log/entities';
import { usePaidGate, useVehicleAccess } from '@/hooks/useAccess';
import { useChangeSettings } from '@/hooks/useSettings';

/** Says why a vehicle is read-only, and what would unlock it. */
export function LockNotice({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { lock } = useVehicleAccess(vehicle);
  const changeSettings = useChangeSettings();
  const offerUpgrade = usePaidGate('vehicles');
  if (!lock) return null;

  const waysPastLimit = [
    { label: t('vehicles.makeEditable'), onPress: () => changeSettings({ editableVehicleId: vehicle.id }) },
    { label: t('upgrade.get'), onPress: offerUpgrade },
  ];
  return <Notice kind="info" message={t(`refusals.${lock}`)} actions={lock === 'overLimit' ? waysPastLimit : []} />;
}
