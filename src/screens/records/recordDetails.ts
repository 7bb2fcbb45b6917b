import type { Detail } from '@/components/DetailCard';
import type { Vehicle } from '@/domain/log/entities';
import { t } from '@/i18n';
import { formatDistance, formatFullDay, formatMoney } from '@/i18n/format';
import type { RecordData } from '@contract/rows';

export function paidDetails(record: RecordData, { distanceUnit }: Vehicle): Detail[] {
  const { nextDueOdometerKm, nextDueDate } = record;
  return [
    [t('records.category'), record.category],
    [t('records.parts'), record.parts],
    [t('records.nextDueOdometer'), nextDueOdometerKm === null ? null : formatDistance(nextDueOdometerKm, distanceUnit)],
    [t('records.nextDueDate'), nextDueDate && formatFullDay(nextDueDate)],
  ];
}

export function recordDetails(record: RecordData, vehicle: Vehicle): Detail[] {
  return [
    [t('records.type'), t(`records.types.${record.type}`)],
    [t('records.date'), formatFullDay(record.at)],
    [t('vehicles.odometer'), formatDistance(record.odometerKm, vehicle.distanceUnit)],
    [t('records.cost'), formatMoney(record.cost, vehicle.currency)],
    [t('records.vendor'), record.vendor],
    [t('records.expiresOn'), record.expiresOn && formatFullDay(record.expiresOn)],
    [t('records.notes'), record.notes],
    ...paidDetails(record, vehicle),
  ];
}
