import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Sparkline } from '@/components/charts/Sparkline';
import { Figure } from '@/components/Figure';
import { Hero } from '@/components/Hero';
import { Row } from '@/components/Stack';
import { averageEconomy, fuelSpend, latestEconomy, litersPer100Km, segmentsOf } from '@/domain/economy/fuelHistory';
import { lastOdometerKm } from '@/domain/economy/odometer';
import type { Logbook } from '@/domain/log/logbook';
import { monthOf, today } from '@/domain/time/calendar';
import { economyIn } from '@/domain/units/units';
import { useSettings } from '@/hooks/useSettings';
import { formatDistance, formatEconomy, formatEconomyFigure, formatMoney } from '@/i18n/format';

const TANKS_IN_SPARKLINE = 8;

export const FuelHero = memo(function FuelHero({ logbook }: { logbook: Logbook }) {
  const { t } = useTranslation();
  const { economyUnit } = useSettings();
  const { vehicle } = logbook;
  const { entries } = logbook.history;

  const latest = latestEconomy(entries);
  const recent = segmentsOf(entries).slice(-TANKS_IN_SPARKLINE);
  const thisMonth = monthOf(today());
  const spentThisMonth = fuelSpend(entries.filter((entry) => entry.day.startsWith(thisMonth)));
  const hasFullTank = entries.some((entry) => entry.fillUp.filledTank);

  return (
    <Hero>
      <Row wrap spread>
        <View accessible>
          <AppText preset="label" color="ink">
            {t('vehicles.lastTank')}
          </AppText>
          <AppText preset="hero" color="ink">
            {formatEconomyFigure(latest, economyUnit)}
            <AppText preset="strong" color="ink">{` ${t(`units.${economyUnit}`)}`}</AppText>
          </AppText>
        </View>
        {recent.length > 1 && (
          <Sparkline values={recent.map((segment) => economyIn(economyUnit, litersPer100Km(segment)))} />
        )}
      </Row>
      {latest === null && (
        <AppText preset="detail" color="ink">
          {t(hasFullTank ? 'fillUps.needsTwoFullTanks' : 'fillUps.onlyPartials')}
        </AppText>
      )}
      <Row wrap spread>
        <Figure color="ink" label={t('fillUps.average')} value={formatEconomy(averageEconomy(entries), economyUnit)} />
        <Figure color="ink" label={t('fillUps.thisMonth')} value={formatMoney(spentThisMonth, vehicle.currency)} />
        <Figure
          color="ink"
          label={t('vehicles.odometer')}
          value={formatDistance(lastOdometerKm(logbook), vehicle.distanceUnit)}
        />
      </Row>
    </Hero>
  );
});
