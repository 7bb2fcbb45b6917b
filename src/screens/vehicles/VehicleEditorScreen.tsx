import { useTranslation } from 'react-i18next';
import { PageScroll } from '@/components/Page';
import type { Logbook } from '@/domain/log/logbook';
import { useVehicleAccess } from '@/hooks/useAccess';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { LockNotice } from './LockNotice';
import { OwnerActions } from './OwnerActions';
import { VehicleForm } from './VehicleForm';
import { WithLogbook } from './WithLogbook';

function SavedVehicle({ logbook }: { logbook: Logbook }) {
  const { vehicle } = logbook;
  const { canEditVehicle, isOwner } = useVehicleAccess(vehicle);
  if (canEditVehicle) return <VehicleForm logbook={logbook} />;
  return (
    <PageScroll>
      <LockNotice vehicle={vehicle} />
      {isOwner && <OwnerActions logbook={logbook} />}
    </PageScroll>
  );
}

export function VehicleEditorScreen({ route }: ScreenProps<'VehicleEditor'>) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  return (
    <Screen title={t(vehicleId ? 'vehicles.edit' : 'vehicles.new')}>
      {vehicleId ? (
        <WithLogbook id={vehicleId}>{(logbook) => <SavedVehicle logbook={logbook} />}</WithLogbook>
      ) : (
        <VehicleForm />
      )}
    </Screen>
  );
}
