import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarList } from '@/components/charts/BarList';
import { ChipChoice } from '@/components/Chip';
import { optionsOf } from '@/components/choice';
import { Section } from '@/components/Section';
import { entriesIn } from '@/domain/analytics/period';
import { costPerKm, runningCost, totalsIn } from '@/domain/analytics/totals';
import { averageEconomy } from '@/domain/economy/fuelHistory';
import type { Logbook } from '@/domain/log/logbook';
import { economyIn } from '@/domain/units/units';
import { useSettings } from '@/hooks/useSettings';
import { formatCostPerDistance, formatEconomy, formatMoney } from '@/i18n/format';
import type { Scope } from './scope';

const MEASURES = ['economy', 'costPerDistance', 'spend'] as const;

export function ComparisonCard({ logbooks, inCurrency, currency, period }: Scope) {
  const { t } = useTranslation();
  const { economyUnit, distanceUnit } = useSettings();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('economy');

  function measured(logbook: Logbook): { value: number | null; text: string } {
    if (measure === 'economy') {
      const economy = averageEconomy(entriesIn(logbook, period));
      return { value: economy && economyIn(economyUnit, economy), text: formatEconomy(economy, economyUnit) };
    }
    const totals = totalsIn([logbook], period);
    if (measure === 'spend') return { value: runningCost(totals), text: formatMoney(runningCost(totals), currency) };
    const value = costPerKm(runningCost(totals), totals);
    return { value, text: formatCostPerDistance(value, currency, distanceUnit) };
  }

  const compared = measure === 'economy' ? logbooks : inCurrency;
  return (
    <Section title={t('analytics.comparison')}>
      <ChipChoice
        label={t('analytics.compareBy')}
        options={optionsOf(MEASURES, (option) => t(`analytics.measures.${option}`))}
        value={measure}
        onChange={setMeasure}
      />
      <BarList
        bars={compared.map((logbook) => ({
          key: logbook.vehicle.id,
          label: logbook.vehicle.name,
          ...measured(logbook),
        }))}
      />
    </Section>
  );
}
