import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Legend } from '@/components/charts/Legend';
import { LineChart } from '@/components/charts/LineChart';
import { ChipChoice } from '@/components/Chip';
import { Section } from '@/components/Section';
import { type EconomyTrend, economyTrend } from '@/domain/analytics/economyTrend';
import { daysBetween, monthOf } from '@/domain/time/calendar';
import { economyIn } from '@/domain/units/units';
import { useSettings } from '@/hooks/useSettings';
import { formatDay, formatEconomy, formatMonth, formatNumber, formatShortDay, formatShortMonth } from '@/i18n/format';
import { vehicleOptions } from '../vehicles/vehicleOptions';
import type { Scope } from './scope';

function EconomyChart({ trend: { points, isByMonth, average, bounds } }: { trend: EconomyTrend }) {
  const { t } = useTranslation();
  const { economyUnit } = useSettings();
  if (average === null) return <AppText color="muted">{t('fillUps.needsTwoFullTanks')}</AppText>;

  const days = points.map(({ day }) => day);
  const inUnit = (economy: number) => economyIn(economyUnit, economy);
  const figureAt = (index: number) => formatEconomy(points.at(index)?.economy ?? null, economyUnit);
  const dayAt = (index: number) => days.at(index) ?? '';
  const isOverAYear = daysBetween(dayAt(0), dayAt(-1)) > 365;

  return (
    <>
      <LineChart
        days={days}
        series={[{ values: points.map(({ economy }) => inUnit(economy)), color: 'info' }]}
        level={inUnit(average)}
        limits={bounds.map(inUnit)}
        summary={t('analytics.economySummary', {
          first: figureAt(0),
          last: figureAt(-1),
          average: formatEconomy(average, economyUnit),
        })}
        readoutAt={(index) => ({
          value: figureAt(index),
          detail: isByMonth ? formatMonth(monthOf(dayAt(index))) : formatDay(dayAt(index)),
        })}
        labelAt={(index) =>
          isOverAYear ? formatShortMonth(monthOf(dayAt(index)), { withYear: true }) : formatShortDay(dayAt(index))
        }
        formatAxis={(value) => formatNumber(value, 1)}
      />
      <Legend
        keys={[
          [t(isByMonth ? 'analytics.eachMonth' : 'analytics.eachTank'), 'info'],
          [t('analytics.average', { economy: formatEconomy(average, economyUnit) }), 'muted'],
        ]}
      />
    </>
  );
}

export function EconomyCard({ logbooks, period }: Scope) {
  const { t } = useTranslation();
  const [vehicleId, setVehicleId] = useState<string>();
  const logbook = logbooks.find(({ vehicle }) => vehicle.id === vehicleId) ?? logbooks[0];

  return (
    <Section title={t('analytics.economy')}>
      {logbooks.length > 1 && (
        <ChipChoice
          label={t('transfer.vehicle')}
          options={vehicleOptions(logbooks.map(({ vehicle }) => vehicle))}
          value={logbook?.vehicle.id}
          onChange={setVehicleId}
        />
      )}
      {logbook && <EconomyChart trend={economyTrend(logbook, period)} />}
    </Section>
  );
}
