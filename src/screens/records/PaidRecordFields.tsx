import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailCard } from '@/components/DetailCard';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldRow';
import { SuggestingField } from '@/components/forms/SuggestingField';
import { TextField } from '@/components/forms/TextField';
import { PaidPrompt } from '@/components/PaidPrompt';
import { recentValues } from '@/domain/log/recent';
import { usePlan } from '@/hooks/usePlan';
import { paidDetails } from './recordDetails';
import type { RecordDraft } from './useRecordDraft';

export function PaidRecordFields({ draft }: { draft: RecordDraft }) {
  const { t } = useTranslation();
  const { isPaid } = usePlan();
  const { control, start } = draft;
  const { vehicle, records } = draft.logbook;
  const type = useWatch({ control, name: 'type' });

  if (!isPaid) {
    return (
      <>
        <PaidPrompt feature="records" title={t('records.paidFields')} />
        <DetailCard details={paidDetails(start, vehicle)} />
      </>
    );
  }

  const recent = recentValues(records, (record) => [record.type === type ? record.category : null]);
  const common = t(`records.commonCategories.${type}`, { returnObjects: true });
  return (
    <>
      <SuggestingField
        control={control}
        name="category"
        label={t('records.category')}
        suggestions={[...new Set([...recent, ...common])]}
      />
      <TextField control={control} name="parts" label={t('records.parts')} />
      <FieldRow minWidth={200}>
        <TextField
          control={control}
          name="nextDueOdometer"
          label={t('records.nextDueOdometer')}
          inputMode="decimal"
          unit={t(`units.${vehicle.distanceUnit}`)}
        />
        <DateField control={control} name="nextDueDate" label={t('records.nextDueDate')} isOptional />
      </FieldRow>
    </>
  );
}
