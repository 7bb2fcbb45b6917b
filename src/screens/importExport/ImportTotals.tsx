import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuChoice, MenuRow } from '@/components/Menu';
import { totalsOf, type VehiclePlan } from '@/domain/import/plan';
import { importableInto, NEW_VEHICLE } from '@/domain/import/targets';
import { useGarage } from '@/hooks/useGarage';
import { useSettings } from '@/hooks/useSettings';
import { formatFullDay, formatMoney, formatVolume, joinDetails } from '@/i18n/format';
import { vehicleOptions } from '../vehicles/vehicleOptions';

/** What the files hold for one vehicle, and, before the import, a choice of where it goes. */
export function ImportTotals({ plan, onSendTo }: { plan: VehiclePlan; onSendTo?: (target: string) => void }) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  const vehicles = vehicleOptions(importableInto(useGarage()));
  const totals = useMemo(() => totalsOf(plan.logs), [plan.logs]);
  const { firstDate, lastDate } = totals;
  const { currency, name } = plan.after;

  return (
    <Menu title={onSendTo ? plan.source.name || t('transfer.found') : name}>
      {onSendTo && (
        <MenuChoice
          icon="car"
          label={t('transfer.into')}
          options={[{ value: NEW_VEHICLE, label: t('transfer.newVehicle') }, ...vehicles]}
          value={plan.before?.id ?? NEW_VEHICLE}
          onChange={onSendTo}
        />
      )}
      <MenuRow
        icon="gas-pump"
        label={t('transfer.fillUps', { count: totals.fillUps })}
        value={joinDetails(formatVolume(totals.liters, volumeUnit, 1), formatMoney(totals.fuelCost, currency))}
      />
      {firstDate && lastDate && (
        <MenuRow icon="calendar-alt" label={`${formatFullDay(firstDate)} – ${formatFullDay(lastDate)}`} />
      )}
      <MenuRow
        icon="tools"
        label={t('records.count', { count: totals.records })}
        value={formatMoney(totals.recordCost, currency)}
      />
    </Menu>
  );
}
