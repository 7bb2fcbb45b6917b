import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryResult } from '@/components/QueryResult';
import type { FuelHistory } from '@/domain/economy/fuelHistory';
import type { Vehicle } from '@/domain/log/entities';
import { useFuelHistory } from '@/hooks/useFillUps';
import { Missing } from '@/navigation/Missing';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { WithVehicle } from '../vehicles/WithVehicle';
import { FillUpForm } from './FillUpForm';

function OpenedFillUp({ fillUpId, ...props }: { vehicle: Vehicle; history: FuelHistory; fillUpId?: string }) {
  // Held from when the editor opened, so that the form stays put when the row is deleted under it.
  const [original] = useState(() => props.history.entries.find(({ fillUp }) => fillUp.id === fillUpId)?.fillUp);
  return fillUpId && !original ? <Missing /> : <FillUpForm {...props} original={original} />;
}

export function FillUpEditorScreen({ route }: ScreenProps<'FillUpEditor'>) {
  const { t } = useTranslation();
  const { vehicleId, fillUpId } = route.params;
  const history = useFuelHistory(vehicleId);

  return (
    <Screen title={t(fillUpId ? 'fillUps.edit' : 'fillUps.new')}>
      <WithVehicle id={vehicleId}>
        {(vehicle) => (
          <QueryResult query={history}>
            {(loaded) => <OpenedFillUp vehicle={vehicle} history={loaded} fillUpId={fillUpId} />}
          </QueryResult>
        )}
      </WithVehicle>
    </Screen>
  );
}
