import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Grid } from '@/components/Grid';
import { type Totals, totalsIn } from '@/domain/analytics/totals';
import { useSettings } from '@/hooks/useSettings';
import { formatDistance, formatMoney, formatPercent, formatVolume } from '@/i18n/format';
import { SPACE } from '@/theme/scale';
import type { Scope } from './scope';
import { useDistanceUnit } from './useDistanceUnit';

export function TotalTiles({ inCurrency, currency, before, totals }: Scope & { totals: Totals }) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  const distanceUnit = useDistanceUnit(inCurrency);
  const earlier = before && totalsIn(inCurrency, before);

  function describeChange(change: number): string {
    if (Math.abs(change) < 0.005) return t('analytics.same');
    return t(change > 0 ? 'analytics.more' : 'analytics.less', { percent: formatPercent(change) });
  }

  function tile(measure: keyof Totals, label: string, value: string) {
    return (
      <Card style={styles.tile}>
        <Figure preset="total" label={label} value={value} />
        {earlier && earlier[measure] > 0 && (
          <AppText preset="caption" color="muted">
            {describeChange(totals[measure] / earlier[measure] - 1)}
          </AppText>
        )}
      </Card>
    );
  }

  // In pairs, so that no width leaves one tile on a line of its own.
  return (
    <Grid minWidth={300}>
      <Grid minWidth={140}>
        {tile('fuelCost', t('analytics.fuelSpend'), formatMoney(totals.fuelCost, currency))}
        {tile('recordCost', t('analytics.otherCosts'), formatMoney(totals.recordCost, currency))}
      </Grid>
      <Grid minWidth={140}>
        {tile('distanceKm', t('analytics.distance'), formatDistance(totals.distanceKm || null, distanceUnit))}
        {tile('liters', t('analytics.fuelBought'), formatVolume(totals.liters, volumeUnit, 0))}
      </Grid>
    </Grid>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.md } });
