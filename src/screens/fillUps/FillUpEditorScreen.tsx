import { useTranslation } from 'react-i18next';
import { QueryResult } from '@/components/QueryResult';
import { useFuelHistory } from '@/hooks/useFillUps';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { OpenedLog } from '../vehicles/OpenedLog';
import { WithVehicle } from '../vehicles/WithVehicle';
import { FillUpDetails } from './FillUpDetails';
import { FillUpForm } from './FillUpForm';

export function FillUpEditorScreen({ route }: ScreenProps<'FillUpEditor'>) {
  const { t } = useTranslation();
  const { vehicleId, fillUpId } = route.params;
  const query = useFuelHistory(vehicleId);

  return (
    <Screen title={t(fillUpId ? 'fillUps.edit' : 'fillUps.new')}>
      <WithVehicle id={vehicleId}>
        {(vehicle) => (
          <QueryResult query={query}>
            {(history) => (
              <OpenedLog
                vehicle={vehicle}
                logs={history.entries.map((entry) => entry.fillUp)}
                id={fillUpId}
                renderForm={(original) => <FillUpForm vehicle={vehicle} history={history} original={original} />}
                renderDetails={(fillUp) => <FillUpDetails vehicle={vehicle} fillUp={fillUp} />}
              />
            )}
          </QueryResult>
        )}
      </WithVehicle>
    </Screen>
  );
}
