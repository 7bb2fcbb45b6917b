import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/charts/BarChart';
import { Legend } from '@/components/charts/Legend';
import { Section } from '@/components/Section';
import { monthlySpend, runningCost } from '@/domain/analytics/totals';
import { sumOf } from '@/domain/numbers/arithmetic';
import { monthNumber } from '@/domain/time/calendar';
import { formatMoney, formatRoundMoney, formatShortMonth, joinDetails } from '@/i18n/format';
import type { Scope } from './scope';

/** The year in which the period ends, month by month beside the year before. */
export function YearsCard({ inCurrency, currency, period }: Scope) {
  const { t } = useTranslation();
  const year = Number(period.to.slice(0, 4));
  const spend = monthlySpend(inCurrency, { from: `${year - 1}-01-01`, to: `${year}-12-31` });
  const earlier = spend.slice(0, 12).map(runningCost);
  const later = spend.slice(12).map(runningCost);
  const monthAt = (index: number) => spend[12 + index]?.month ?? '';
  const totals = {
    earlier: `${year - 1}: ${formatMoney(sumOf(earlier, Number), currency)}`,
    later: `${year}: ${formatMoney(sumOf(later, Number), currency)}`,
  };

  return (
    <Section title={t('analytics.years')}>
      {spend.some(runningCost) ? (
        <>
          <BarChart
            series={[
              { values: earlier, color: 'info' },
              { values: later, color: 'accent' },
            ]}
            startAt={monthNumber(period.to) % 12}
            summary={t('analytics.yearsSummary', totals)}
            readoutAt={(index) => ({
              value: formatMoney(later[index] ?? 0, currency),
              detail: joinDetails(
                formatShortMonth(monthAt(index)),
                t('analytics.against', { amount: formatMoney(earlier[index] ?? 0, currency) }),
              ),
            })}
            labelAt={(index) => formatShortMonth(monthAt(index))}
            formatAxis={(value) => formatRoundMoney(value, currency)}
          />
          <Legend
            keys={[
              [totals.earlier, 'info'],
              [totals.later, 'accent'],
            ]}
          />
        </>
      ) : (
        <AppText color="muted">{t('analytics.noSpend', { earlier: year - 1, later: year })}</AppText>
      )}
    </Section>
  );
}
