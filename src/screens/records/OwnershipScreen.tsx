import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/Figure';
import { Hero } from '@/components/Hero';
import { Menu, MenuRow } from '@/components/Menu';
import { PageScroll } from '@/components/Page';
import { Row } from '@/components/Stack';
import type { Logbook } from '@/domain/log/logbook';
import { today } from '@/domain/time/calendar';
import { ownershipOf } from '@/domain/vehicles/ownership';
import { formatDistance, formatFullDay, formatMoney, joinDetails, UNKNOWN } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { WithLogbook } from '../vehicles/WithLogbook';
import { ShareHistory } from './ShareHistory';

function OwnershipSummary({ logbook }: { logbook: Logbook }) {
  const { t } = useTranslation();
  const { currency, distanceUnit, boughtOn, boughtPrice, soldOn, soldPrice } = logbook.vehicle;
  const ownership = ownershipOf(logbook, today());
  const money = (amount: number | null) => (amount === null ? UNKNOWN : formatMoney(amount, currency));

  function duration(months: number | null): string {
    if (months === null) return UNKNOWN;
    const rest = t('ownership.months', { count: months % 12 });
    return months < 12 ? rest : `${t('ownership.years', { count: Math.floor(months / 12) })} ${rest}`;
  }

  return (
    <>
      <Hero>
        <Figure color="ink" preset="title" label={t('ownership.totalCost')} value={money(ownership.totalCost)} />
        <Row wrap gap="xl">
          <Figure color="ink" label={t('ownership.timeOwned')} value={duration(ownership.monthsOwned)} />
          <Figure
            color="ink"
            label={t('ownership.distance')}
            value={formatDistance(ownership.distanceKm, distanceUnit)}
          />
        </Row>
      </Hero>
      <Menu title={t('ownership.breakdown')} note={boughtPrice === null ? t('ownership.addPurchase') : undefined}>
        <MenuRow
          icon="key"
          label={joinDetails(t('ownership.bought'), boughtOn && formatFullDay(boughtOn))}
          value={money(boughtPrice)}
        />
        <MenuRow icon="gas-pump" label={t('fillUps.tab')} value={money(ownership.fuelCost)} />
        <MenuRow icon="tools" label={t('records.tab')} value={money(ownership.recordCost)} />
        {(soldOn !== null || soldPrice !== null) && (
          <MenuRow
            icon="handshake"
            label={joinDetails(t('ownership.sold'), soldOn && formatFullDay(soldOn))}
            value={money(soldPrice && -soldPrice)}
          />
        )}
      </Menu>
    </>
  );
}

export function OwnershipScreen({ route }: ScreenProps<'Ownership'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('ownership.title')}>
      <WithLogbook id={route.params.vehicleId}>
        {(logbook) => (
          <PageScroll>
            <OwnershipSummary logbook={logbook} />
            <ShareHistory logbook={logbook} />
          </PageScroll>
        )}
      </WithLogbook>
    </Screen>
  );
}
