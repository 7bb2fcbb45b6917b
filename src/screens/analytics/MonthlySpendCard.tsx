import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/charts/BarChart';
import { Section } from '@/components/Section';
import { monthlySpend } from '@/domain/analytics/totals';
import { sumOf } from '@/domain/numbers/arithmetic';
import { formatFullDay, formatMoney, formatMonth, formatRoundMoney, formatShortMonth } from '@/i18n/format';
import type { Scope } from './scope';

export function MonthlySpendCard({ inCurrency, currency, period }: Scope) {
  const { t } = useTranslation();
  const spend = monthlySpend(inCurrency, period);
  const months = spend.map(({ month }) => month);
  const values = spend.map(({ fuelCost }) => fuelCost);
  const total = sumOf(values, Number);

  return (
    <Section title={t('analytics.monthly')}>
      {total === 0 ? (
        <AppText color="muted">{t('analytics.noFuel')}</AppText>
      ) : (
        <BarChart
          series={[{ values, color: 'accent' }]}
          startAt={values.findLastIndex(Boolean)}
          summary={t('analytics.monthlySummary', {
            from: formatFullDay(period.from),
            to: formatFullDay(period.to),
            total: formatMoney(total, currency),
          })}
          readoutAt={(index) => ({
            value: formatMoney(values[index] ?? 0, currency),
            detail: formatMonth(months[index] ?? ''),
          })}
          labelAt={(index) => formatShortMonth(months[index] ?? '', { withYear: months.length > 12 })}
          formatAxis={(value) => formatRoundMoney(value, currency)}
        />
      )}
    </Section>
  );
}
