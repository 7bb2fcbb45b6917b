import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { OpenedLog } from '../vehicles/OpenedLog';
import { WithLogbook } from '../vehicles/WithLogbook';
import { FillUpDetails } from './FillUpDetails';
import { FillUpForm } from './FillUpForm';

export function FillUpEditorScreen({ route }: ScreenProps<'FillUpEditor'>) {
  const { t } = useTranslation();
  const { vehicleId, fillUpId } = route.params;

  return (
    <Screen title={t(fillUpId ? 'fillUps.edit' : 'fillUps.new')}>
      <WithLogbook id={vehicleId}>
        {({ vehicle, history }) => (
          <OpenedLog
            vehicle={vehicle}
            logs={history.entries.map((entry) => entry.fillUp)}
            id={fillUpId}
            renderForm={(original) => <FillUpForm vehicle={vehicle} history={history} original={original} />}
            renderDetails={(fillUp) => <FillUpDetails vehicle={vehicle} fillUp={fillUp} />}
          />
        )}
      </WithLogbook>
    </Screen>
  );
}
