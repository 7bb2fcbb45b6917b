import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Legend } from '@/components/charts/Legend';
import { LineChart } from '@/components/charts/LineChart';
import { PickerInput } from '@/components/forms/PickerInput';
import { Section } from '@/components/Section';
import { LAST_PRICED_MONTH, pricesAgainstRegion, US_STATES } from '@/domain/analytics/regionalPrices';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { formatMonth, formatPricePer, formatShortMonth, joinDetails } from '@/i18n/format';
import type { Scope } from './scope';

export function PricesCard({ inCurrency, currency, period }: Scope) {
  const { t } = useTranslation();
  const { volumeUnit, usState } = useSettings();
  const changeSettings = useChangeSettings();
  const { grade, months } = pricesAgainstRegion(inCurrency, period, usState);
  const latest = months.findLastIndex(({ paid }) => paid !== null);
  const gradeName = t(`fillUps.grades.${grade}`);
  const states = [
    { value: null, label: t('analytics.national') },
    ...US_STATES.map(({ code, name }) => ({ value: code, label: name })),
  ];
  const priceAt = (index: number, of: 'paid' | 'regional') =>
    formatPricePer(volumeUnit, months[index]?.[of] ?? null, currency);
  const monthAt = (index: number) => months[index]?.month ?? '';

  if (latest < 0)
    return (
      <Section title={t('analytics.prices')}>
        <AppText color="muted">{t('analytics.noFuel')}</AppText>
      </Section>
    );
  return (
    <Section title={t('analytics.prices')}>
      <LineChart
        days={months.map(({ month }) => `${month}-01`)}
        series={[
          { values: months.map(({ paid }) => paid), color: 'accent' },
          { values: months.map(({ regional }) => regional), color: 'info' },
        ]}
        startAt={latest}
        summary={t('analytics.pricesSummary', {
          grade: gradeName,
          paid: priceAt(latest, 'paid'),
          regional: priceAt(latest, 'regional'),
        })}
        readoutAt={(index) => ({
          value: priceAt(index, 'paid'),
          detail: joinDetails(
            formatMonth(monthAt(index)),
            months[index]?.regional && t('analytics.regionalFigure', { price: priceAt(index, 'regional') }),
          ),
        })}
        labelAt={(index) => formatShortMonth(monthAt(index), { withYear: months.length > 12 })}
        formatAxis={(value) => formatPricePer(volumeUnit, value, currency)}
      />
      <Legend
        keys={[
          [t('analytics.paid', { grade: gradeName }), 'accent'],
          [t('analytics.regional'), 'info'],
        ]}
      />
      <PickerInput
        label={t('analytics.state')}
        options={states}
        value={usState}
        onChange={(state) => changeSettings({ usState: state })}
      />
      <AppText preset="caption" color="muted">
        {t('analytics.pricesCredit', { month: formatMonth(LAST_PRICED_MONTH) })}
      </AppText>
    </Section>
  );
}
