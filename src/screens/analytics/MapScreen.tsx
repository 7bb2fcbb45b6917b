import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryResult } from '@/components/QueryResult';
import type { Period } from '@/domain/analytics/period';
import { type PlacedFillUp, placedFillUpsIn } from '@/domain/analytics/places';
import type { FillUp } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { dayOf } from '@/domain/time/calendar';
import { useApp } from '@/hooks/useApp';
import { useGarage } from '@/hooks/useGarage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLogbooks } from '@/hooks/useLogbook';
import { usePlan } from '@/hooks/usePlan';
import { formatDay, formatMoney, joinDetails } from '@/i18n/format';
import { Missing } from '@/navigation/Missing';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { type FillUpLink, FillUpSheet } from './FillUpLinks';
import { FillUpMap } from './FillUpMap';
import { PlaceList } from './PlaceList';

function FillUpPlaces({ logbooks, period, isOnline }: { logbooks: Logbook[]; period: Period; isOnline: boolean }) {
  const { t } = useTranslation();
  const { ClusterMap } = useApp();
  const [hasFailed, setHasFailed] = useState(false);
  const [listed, setListed] = useState<PlacedFillUp[] | null>(null);
  const fillUps = placedFillUpsIn(logbooks, period);

  function linkOf(fillUp: FillUp): FillUpLink {
    const vehicle = logbooks.find((logbook) => logbook.vehicle.id === fillUp.vehicleId)?.vehicle;
    return {
      fillUp,
      title: joinDetails(formatDay(dayOf(fillUp.at)), fillUp.stationName),
      detail: joinDetails(vehicle?.name, vehicle && formatMoney(fillUp.totalCost, vehicle.currency)),
    };
  }

  return (
    <>
      {ClusterMap && isOnline && !hasFailed ? (
        <FillUpMap ClusterMap={ClusterMap} fillUps={fillUps} onList={setListed} onFailed={() => setHasFailed(true)} />
      ) : (
        <PlaceList reason={t(ClusterMap ? 'map.unreachable' : 'map.noKey')} fillUps={fillUps} onList={setListed} />
      )}
      {listed && (
        <FillUpSheet
          title={t('transfer.fillUps', { count: listed.length })}
          items={listed}
          linkOf={linkOf}
          onClose={() => setListed(null)}
        />
      )}
    </>
  );
}

export function MapScreen({ route }: ScreenProps<'Map'>) {
  const { t } = useTranslation();
  const { vehicleId, ...period } = route.params;
  const query = useLogbooks(useGarage().filter(({ id }) => !vehicleId || id === vehicleId));
  const online = useIsOnline();
  const { isPaid } = usePlan();

  if (!isPaid) return <Missing />;
  return (
    <Screen title={t('map.title')}>
      <QueryResult query={query}>
        {(logbooks) => (
          <QueryResult query={online}>
            {(isOnline) => <FillUpPlaces logbooks={logbooks} period={period} isOnline={isOnline} />}
          </QueryResult>
        )}
      </QueryResult>
    </Screen>
  );
}
