import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { fillUpsOf } from '@/domain/economy/fuelHistory';
import { usePaidGate } from '@/hooks/useAccess';
import { usePlan } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { OpenedLog } from '../vehicles/OpenedLog';
import { WithLogbook } from '../vehicles/WithLogbook';
import { FillUpDetails } from './FillUpDetails';
import { FillUpForm } from './FillUpForm';

export function FillUpEditorScreen({ navigation, route }: ScreenProps<'FillUpEditor'>) {
  const { t } = useTranslation();
  const { vehicleId, fillUpId } = route.params;
  const ifPaid = usePaidGate('scanning');
  const { isPaid } = usePlan();
  const scan = (
    <Button
      preset="plain"
      icon={isPaid ? 'camera' : 'lock'}
      label={t('scan.open')}
      onPress={() => ifPaid(() => navigation.navigate('Scan'))}
    />
  );

  return (
    <Screen title={t(fillUpId ? 'fillUps.edit' : 'fillUps.new')} actions={!fillUpId && scan}>
      <WithLogbook id={vehicleId}>
        {(logbook) => (
          <OpenedLog
            vehicle={logbook.vehicle}
            logs={fillUpsOf(logbook.history)}
            id={fillUpId}
            renderForm={(original) => <FillUpForm logbook={logbook} original={original} />}
            renderDetails={(fillUp) => <FillUpDetails vehicle={logbook.vehicle} fillUp={fillUp} />}
          />
        )}
      </WithLogbook>
    </Screen>
  );
}
