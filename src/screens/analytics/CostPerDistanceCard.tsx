import { useTranslation } from 'react-i18next';
import { BarList } from '@/components/charts/BarList';
import { Figure } from '@/components/Figure';
import { Section } from '@/components/Section';
import { costPerKm, runningCost, type Totals } from '@/domain/analytics/totals';
import { formatCostPerDistance, formatDistance, formatMoney } from '@/i18n/format';
import type { Scope } from './scope';
import { useDistanceUnit } from './useDistanceUnit';

export function CostPerDistanceCard({ inCurrency, currency, totals }: Scope & { totals: Totals }) {
  const { t } = useTranslation();
  const unit = useDistanceUnit(inCurrency);
  const { fuelCost, recordCost, distanceKm } = totals;
  const perDistance = (cost: number) => formatCostPerDistance(costPerKm(cost, totals), currency, unit);
  const working = t('analytics.working', {
    cost: formatMoney(runningCost(totals), currency),
    distance: formatDistance(distanceKm, unit),
  });

  return (
    <Section title={t('analytics.costPerDistance')}>
      <Figure
        preset="total"
        label={distanceKm > 0 ? working : t('analytics.noDistance')}
        value={perDistance(runningCost(totals))}
      />
      {distanceKm > 0 && (
        <BarList
          bars={[
            { key: 'fuel', label: t('fillUps.tab'), value: fuelCost, text: perDistance(fuelCost) },
            {
              key: 'other',
              label: t('analytics.otherCosts'),
              value: recordCost,
              text: perDistance(recordCost),
              color: 'info',
            },
          ]}
        />
      )}
    </Section>
  );
}
