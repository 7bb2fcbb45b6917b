import { useTranslation } from 'react-i18next';
import { DetailCard } from '@/components/DetailCard';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { OpenedLog } from '../vehicles/OpenedLog';
import { WithLogbook } from '../vehicles/WithLogbook';
import { recordDetails } from './recordDetails';
import { RecordForm } from './RecordForm';

export function RecordEditorScreen({ route }: ScreenProps<'RecordEditor'>) {
  const { t } = useTranslation();
  const { vehicleId, recordId, followsId } = route.params;

  return (
    <Screen title={t(recordId ? 'records.edit' : 'records.new')}>
      <WithLogbook id={vehicleId}>
        {(logbook) => (
          <OpenedLog
            vehicle={logbook.vehicle}
            logs={logbook.records}
            id={recordId}
            renderForm={(original) => <RecordForm logbook={logbook} original={original} followsId={followsId} />}
            renderDetails={(record) => <DetailCard details={recordDetails(record, logbook.vehicle)} />}
          />
        )}
      </WithLogbook>
    </Screen>
  );
}
