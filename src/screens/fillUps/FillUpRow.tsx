import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { BadgeProps } from '@/components/Badge';
import { LogRow } from '@/components/LogRow';
import { type FuelEntry, litersPer100Km } from '@/domain/economy/fuelHistory';
import type { Vehicle } from '@/domain/log/entities';
import type { EconomyUnit } from '@/domain/units/units';
import { t } from '@/i18n';
import { formatEconomy, formatFillUp, formatMoney, formatShortDay } from '@/i18n/format';

function badgesOf({ fillUp, verdict, isTopOff }: FuelEntry): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (isTopOff) badges.push({ label: t('fillUps.badges.topOff') });
  else if (!fillUp.filledTank) badges.push({ label: t('fillUps.badges.partial') });
  if (fillUp.missedPrevious) badges.push({ label: t('fillUps.badges.missed') });
  if (verdict === 'typo' || verdict === 'break')
    badges.push({ label: t(`fillUps.badges.${verdict}`), color: 'accentOnTint' });
  return badges;
}

interface FillUpRowProps {
  vehicle: Vehicle;
  entry: FuelEntry;
  economyUnit: EconomyUnit;
  accountId: string | undefined;
}

export const FillUpRow = memo(function FillUpRow({ vehicle, entry, economyUnit, accountId }: FillUpRowProps) {
  const navigation = useNavigation();
  const { fillUp, segment } = entry;

  return (
    <LogRow
      title={formatShortDay(entry.day)}
      subtitle={fillUp.stationName}
      cost={formatMoney(fillUp.totalCost, vehicle.currency)}
      details={formatFillUp(fillUp, vehicle)}
      figure={segment ? formatEconomy(litersPer100Km(segment), economyUnit) : undefined}
      marks={badgesOf(entry)}
      log={fillUp}
      vehicle={vehicle}
      accountId={accountId}
      onPress={() => navigation.navigate('FillUpEditor', { vehicleId: vehicle.id, fillUpId: fillUp.id })}
    />
  );
});
