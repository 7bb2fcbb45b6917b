import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { optionsOf } from '@/components/choice';
import { Disclosure } from '@/components/Disclosure';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldRow';
import { CURRENCY_OPTIONS, DISTANCE_OPTIONS } from '@/components/forms/options';
import { TextField } from '@/components/forms/TextField';
import type { Vehicle } from '@/domain/log/entities';
import { moneyDecimals } from '@/domain/money/money';
import type { VehicleFormValues } from '@/domain/vehicles/vehicleForm';
import { useSettings } from '@/hooks/useSettings';
import { currencySymbol } from '@/i18n/format';
import { FUEL_TYPES, type VehicleData } from '@contract/rows';

const TUCKED_AWAY = ['plate', 'vin', 'boughtOn', 'boughtPrice', 'soldOn', 'soldPrice'] as const;

interface VehicleFieldsProps {
  control: Control<VehicleFormValues, unknown, VehicleData>;
  vehicle: Vehicle | undefined;
}

export function VehicleFields({ control, vehicle }: VehicleFieldsProps) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  const { errors } = useFormState({ control });
  const [distanceUnit, currency] = useWatch({ control, name: ['distanceUnit', 'currency'] });
  const number = { control, inputMode: 'decimal' } as const;
  const price = { ...number, unit: currencySymbol(currency) };
  const code = { control, autoCapitalize: 'characters', autoCorrect: false } as const;

  function relabelHint() {
    if (!vehicle || vehicle.currency === currency) return undefined;
    if (moneyDecimals(currency) < moneyDecimals(vehicle.currency))
      return t('vehicles.relabelRoundedHint', { to: currency });
    return t('vehicles.relabelHint', { from: vehicle.currency, to: currency });
  }

  return (
    <>
      <TextField control={control} name="name" label={t('vehicles.name')} autoFocus={!vehicle} autoCapitalize="words" />
      <FieldRow>
        <TextField control={control} name="make" label={t('vehicles.make')} autoCapitalize="words" />
        <TextField control={control} name="model" label={t('vehicles.model')} autoCapitalize="words" />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="year" label={t('vehicles.year')} inputMode="numeric" />
        <TextField {...number} name="tank" label={t('vehicles.tank')} unit={t(`units.${volumeUnit}`)} />
      </FieldRow>
      <ChoiceField
        control={control}
        name="fuelType"
        label={t('vehicles.fuelType')}
        options={optionsOf(FUEL_TYPES, (type) => t(`vehicles.fuelTypes.${type}`))}
      />
      <ChoiceField
        control={control}
        name="distanceUnit"
        label={t('vehicles.distanceUnit')}
        options={DISTANCE_OPTIONS}
      />
      <TextField
        {...number}
        name="startOdometer"
        label={t('vehicles.startOdometer')}
        unit={t(`units.${distanceUnit}`)}
        hint={t('vehicles.startOdometerHint')}
      />
      <ChoiceField
        control={control}
        name="currency"
        label={t('settings.currency')}
        options={CURRENCY_OPTIONS}
        hint={relabelHint()}
      />

      <Disclosure
        label={t('vehicles.moreFields')}
        startsOpen={TUCKED_AWAY.some((field) => vehicle?.[field])}
        mustShow={TUCKED_AWAY.some((field) => errors[field])}
      >
        <FieldRow>
          <TextField {...code} name="plate" label={t('vehicles.plate')} />
          <TextField {...code} name="vin" label={t('vehicles.vin')} />
        </FieldRow>
        <FieldRow minWidth={200}>
          <DateField control={control} name="boughtOn" label={t('vehicles.boughtOn')} isOptional />
          <TextField {...price} name="boughtPrice" label={t('vehicles.boughtPrice')} />
        </FieldRow>
        <FieldRow minWidth={200}>
          <DateField control={control} name="soldOn" label={t('vehicles.soldOn')} isOptional />
          <TextField {...price} name="soldPrice" label={t('vehicles.soldPrice')} />
        </FieldRow>
      </Disclosure>
    </>
  );
}
