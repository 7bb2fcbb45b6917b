import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { optionsOf } from '@/components/choice';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldRow';
import { SuggestingField } from '@/components/forms/SuggestingField';
import { TextField } from '@/components/forms/TextField';
import { lastOdometerKm } from '@/domain/economy/odometer';
import { recentValues } from '@/domain/log/recent';
import { expires } from '@/domain/records/recordForm';
import { currencySymbol, formatDistance } from '@/i18n/format';
import { RECORD_TYPES } from '@contract/rows';
import type { RecordDraft } from './useRecordDraft';

export function RecordFields({ draft }: { draft: RecordDraft }) {
  const { t } = useTranslation();
  const { control, logbook, carryIntervalOn } = draft;
  const { distanceUnit, currency } = logbook.vehicle;
  const type = useWatch({ control, name: 'type' });
  const lastKm = lastOdometerKm(logbook);

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('records.type')}
        options={optionsOf(RECORD_TYPES, (option) => t(`records.types.${option}`))}
      />
      <FieldRow>
        <TextField
          control={control}
          name="cost"
          label={t('records.cost')}
          inputMode="decimal"
          unit={currencySymbol(currency)}
        />
        <TextField
          control={control}
          name="odometer"
          label={t('vehicles.odometer')}
          inputMode="decimal"
          unit={t(`units.${distanceUnit}`)}
          hint={
            lastKm === null ? undefined : t('records.lastReading', { reading: formatDistance(lastKm, distanceUnit) })
          }
          onChangeText={carryIntervalOn}
        />
      </FieldRow>
      <DateField control={control} name="at" label={t('records.date')} onChange={carryIntervalOn} />
      {expires(type) && <DateField control={control} name="expiresOn" label={t('records.expiresOn')} isOptional />}
      <SuggestingField
        control={control}
        name="vendor"
        label={t('records.vendor')}
        suggestions={recentValues(logbook.records, (record) => [record.vendor])}
      />
    </>
  );
}
