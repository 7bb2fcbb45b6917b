import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { ChipChoice } from '@/components/Chip';
import { optionsOf } from '@/components/choice';
import { EmptyState } from '@/components/EmptyState';
import { DateInput } from '@/components/forms/DateInput';
import { Field } from '@/components/forms/Field';
import { FieldRow } from '@/components/forms/FieldRow';
import { Notice } from '@/components/Notice';
import { PageScroll } from '@/components/Page';
import { type Period, PERIOD_CHOICES, type PeriodChoice, periodsFor } from '@/domain/analytics/period';
import { byCurrency } from '@/domain/analytics/totals';
import { isEmpty, type Logbook } from '@/domain/log/logbook';
import { addToDay, hasLikelyYear, today } from '@/domain/time/calendar';
import { ReportCards } from './ReportCards';

interface ReportProps {
  logbooks: Logbook[];
  compares?: boolean;
}

const PeriodReport = memo(function PeriodReport({ logbooks, compares = false }: ReportProps) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<PeriodChoice>('months12');
  const [custom, setCustom] = useState<Period>(() => ({ from: addToDay(today(), -1, 'month'), to: today() }));
  const [chosenCurrency, setCurrency] = useState('');

  if (logbooks.every(isEmpty))
    return <EmptyState icon="chart-line" title={t('analytics.emptyTitle')} detail={t('analytics.emptyDetail')} />;

  const groups = byCurrency(logbooks);
  const currencies = [...groups.keys()];
  const [currency = ''] = groups.has(chosenCurrency) ? [chosenCurrency] : currencies;
  const inCurrency = groups.get(currency) ?? [];
  const isRange = choice !== 'custom' || ([custom.from, custom.to].every(hasLikelyYear) && custom.from <= custom.to);

  return (
    <PageScroll width="list">
      <ChipChoice
        label={t('analytics.period')}
        options={optionsOf(PERIOD_CHOICES, (option) => t(`analytics.periods.${option}`))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' && (
        <FieldRow minWidth={150}>
          {(['from', 'to'] as const).map((end) => (
            <Field key={end} label={t(`analytics.${end}`)}>
              <DateInput
                label={t(`analytics.${end}`)}
                value={custom[end]}
                onChange={(day) => setCustom({ ...custom, [end]: day })}
              />
            </Field>
          ))}
        </FieldRow>
      )}
      {currencies.length > 1 && (
        <Field
          label={t('settings.currency')}
          hint={t('analytics.currencyNote', { names: inCurrency.map(({ vehicle }) => vehicle.name).join(', ') })}
        >
          <ChipChoice
            label={t('settings.currency')}
            options={optionsOf(currencies, String)}
            value={currency}
            onChange={setCurrency}
          />
        </Field>
      )}
      {isRange ? (
        <ReportCards
          compares={compares}
          scope={{ logbooks, inCurrency, currency, ...periodsFor(choice, custom, logbooks, today()) }}
        />
      ) : (
        <Notice kind="warning" message={t('analytics.badRange')} />
      )}
    </PageScroll>
  );
});

/** The cards of the Stats tab and of Analytics. Out of sight they are not worked out again, so no save waits for them. */
export function Report({ logbooks, compares }: ReportProps) {
  const isInSight = useIsFocused();
  const [shown, setShown] = useState(logbooks);
  if (isInSight && !shallow(shown, logbooks)) setShown(logbooks);
  return <PeriodReport logbooks={shown} compares={compares} />;
}
