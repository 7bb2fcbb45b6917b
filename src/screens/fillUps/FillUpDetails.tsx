import { useTranslation } from 'react-i18next';
import { DetailCard } from '@/components/DetailCard';
import { joinTags } from '@/domain/fillUps/tags';
import type { FillUp, Vehicle } from '@/domain/log/entities';
import { clockTimeOf } from '@/domain/time/calendar';
import { formatClockTime, formatDistance, formatMoney, formatUnitPrice, formatVolume } from '@/i18n/format';

export function FillUpDetails({ vehicle, fillUp }: { vehicle: Vehicle; fillUp: FillUp }) {
  const { t } = useTranslation();
  return (
    <DetailCard
      details={[
        [t('fillUps.when'), formatClockTime(clockTimeOf(fillUp.at))],
        [t('fillUps.odometer'), formatDistance(fillUp.odometerKm, vehicle.distanceUnit)],
        [t('fillUps.quantity'), formatVolume(fillUp.liters, fillUp.quantityUnit)],
        [t('fillUps.total'), formatMoney(fillUp.totalCost, vehicle.currency)],
        [
          t('fillUps.price', { unit: t(`units.${fillUp.quantityUnit}`) }),
          formatUnitPrice(fillUp.pricePerUnit, vehicle.currency),
        ],
        [t('fillUps.grade'), t(`fillUps.grades.${fillUp.grade}`)],
        [t('fillUps.station'), fillUp.stationName],
        [t('fillUps.tags'), joinTags(fillUp.tags)],
        [t('fillUps.notes'), fillUp.notes],
      ]}
    />
  );
}
