import { useQuery, useQueryClient } from '@tanstack/react-query';
import { ownStations } from '@/domain/stations/stations';
import { t } from '@/i18n';
import { systemSettingsActions } from '@/services/systemSettings';
import { showToast } from '@/store/toast';
import { fetchLogbooks } from './queries';
import { useApp } from './useApp';
import { useForeground } from './useForeground';
import { useGarage } from './useGarage';

const PERMISSION_KEY = ['locationPermission'];

/** Location is asked for only by `find`. Once it is allowed, the stations load by themselves if `loadsAtOnce`. */
export function useNearbyStations(loadsAtOnce: boolean) {
  const { locator, stationFinder, database } = useApp();
  const garage = useGarage();
  const queryClient = useQueryClient();
  const permission = useQuery({ queryKey: PERMISSION_KEY, queryFn: () => locator.permission(), gcTime: 0 });
  useForeground(permission.refetch);

  const nearby = useQuery({
    queryKey: ['nearbyStations'],
    enabled: loadsAtOnce && permission.data === 'granted',
    gcTime: 0,
    async queryFn() {
      const position = await locator.position();
      const own = ownStations(await fetchLogbooks(queryClient, database, garage));
      return { position, stations: await stationFinder.near(position, own) };
    },
  });

  async function find() {
    const answer = await locator.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, answer);
    if (answer === 'granted') await nearby.refetch();
    else showToast(t('stations.denied'), ...systemSettingsActions());
  }

  return { isDenied: permission.data === 'denied', nearby, find };
}

export function useBundledStationCount(): number | undefined {
  const { stationFinder } = useApp();
  return useQuery({ queryKey: ['stationCount'], queryFn: () => stationFinder.bundledCount() }).data;
}
