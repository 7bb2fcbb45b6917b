import { useTranslation } from 'react-i18next';
import { Grid } from '@/components/Grid';
import { PaidPrompt } from '@/components/PaidPrompt';
import { totalsIn } from '@/domain/analytics/totals';
import { usePlan } from '@/hooks/usePlan';
import { AnomaliesCard } from './AnomaliesCard';
import { ComparisonCard } from './ComparisonCard';
import { CostPerDistanceCard } from './CostPerDistanceCard';
import { EconomyCard } from './EconomyCard';
import { MapCard } from './MapCard';
import { MonthlySpendCard } from './MonthlySpendCard';
import { PricesCard } from './PricesCard';
import type { Scope } from './scope';
import { TotalTiles } from './TotalTiles';
import { YearsCard } from './YearsCard';

const PAID_CARDS = [
  { Content: ComparisonCard, title: 'analytics.comparison', pitch: 'analytics.comparisonPitch' },
  { Content: YearsCard, title: 'analytics.years', pitch: 'analytics.yearsPitch' },
  { Content: AnomaliesCard, title: 'analytics.anomalies', pitch: 'analytics.anomaliesPitch' },
  { Content: PricesCard, title: 'analytics.prices', pitch: 'analytics.pricesPitch' },
  { Content: MapCard, title: 'map.title', pitch: 'map.pitch' },
] as const;

export function ReportCards({ scope, compares }: { scope: Scope; compares: boolean }) {
  const { t } = useTranslation();
  const { isPaid } = usePlan();
  const totals = totalsIn(scope.inCurrency, scope.period);
  const paidCards = PAID_CARDS.filter(
    ({ Content }) => (Content !== ComparisonCard || compares) && (Content !== PricesCard || scope.currency === 'USD'),
  );

  return (
    <>
      <TotalTiles {...scope} totals={totals} />
      <Grid minWidth={300}>
        <MonthlySpendCard {...scope} />
        <EconomyCard {...scope} />
        <CostPerDistanceCard {...scope} totals={totals} />
        {paidCards.map(({ Content, title, pitch }) =>
          isPaid ? (
            <Content key={title} {...scope} />
          ) : (
            <PaidPrompt key={title} feature="analytics" title={t(title)} detail={t(pitch)} />
          ),
        )}
      </Grid>
    </>
  );
}
