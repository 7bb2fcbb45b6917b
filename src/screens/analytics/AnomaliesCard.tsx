import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { anomaliesIn, type Anomaly } from '@/domain/analytics/anomalies';
import { useSettings } from '@/hooks/useSettings';
import { formatDay, formatEconomy, formatPercent, formatPricePer, joinDetails } from '@/i18n/format';
import { type FillUpLink, FillUpLinkRow, FillUpSheet } from './FillUpLinks';
import type { Scope } from './scope';

const SHOWN_IN_CARD = 3;

export function AnomaliesCard({ logbooks, period }: Scope) {
  const { t } = useTranslation();
  const { economyUnit } = useSettings();
  const [showsAll, setShowsAll] = useState(false);
  const anomalies = anomaliesIn(logbooks, period);

  function linkOf({ kind, vehicle, entry: { fillUp, day }, value, usual, change }: Anomaly): FillUpLink {
    const format = (figure: number) =>
      kind === 'economy'
        ? formatEconomy(figure, economyUnit)
        : formatPricePer(fillUp.quantityUnit, figure, vehicle.currency);
    return {
      fillUp,
      title: joinDetails(formatDay(day), logbooks.length > 1 && vehicle.name, fillUp.stationName),
      detail: t(`analytics.${kind}${change > 0 ? 'Above' : 'Below'}`, {
        percent: formatPercent(change),
        value: format(value),
        usual: format(usual),
      }),
    };
  }

  return (
    <Section title={t('analytics.anomalies')}>
      {anomalies.length === 0 && <AppText color="muted">{t('analytics.noAnomalies')}</AppText>}
      {anomalies.slice(0, SHOWN_IN_CARD).map((anomaly) => (
        <FillUpLinkRow key={anomaly.kind + anomaly.entry.fillUp.id} {...linkOf(anomaly)} />
      ))}
      {anomalies.length > SHOWN_IN_CARD && (
        <Button
          preset="plain"
          label={t('analytics.showAll', { count: anomalies.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll && (
        <FillUpSheet
          title={t('analytics.anomalies')}
          items={anomalies}
          linkOf={linkOf}
          onClose={() => setShowsAll(false)}
        />
      )}
    </Section>
  );
}
