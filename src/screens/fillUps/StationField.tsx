import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Chip, ChipRow } from '@/components/Chip';
import { Suggestions } from '@/components/forms/Suggestions';
import { TextField } from '@/components/forms/TextField';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Stack';
import { recentValues } from '@/domain/log/recent';
import { NEARBY_KM, type NearbyStation, type Station } from '@/domain/stations/stations';
import { useNearbyStations } from '@/hooks/useStations';
import { formatDistance, joinDetails } from '@/i18n/format';
import type { FillUpDraft } from './useFillUpDraft';

const MOST_LISTED = 20;

function NearbyChips({ draft, stations }: { draft: FillUpDraft; stations: NearbyStation[] }) {
  const { t } = useTranslation();
  const [chosenLat, chosenLng] = useWatch({ control: draft.control, name: ['lat', 'lng'] });

  const isChosen = ({ lat, lng }: Station) => lat === chosenLat && lng === chosenLng;

  function pick({ name, lat, lng }: Station) {
    // An unnamed station takes a name that was typed, but not that of the station picked before it.
    const shown = draft.form.getValues('stationName');
    const wasPicked = stations.some((station) => isChosen(station) && station.name === shown);
    draft.fill({ lat, lng, stationName: name || (wasPicked ? '' : shown) });
  }

  return (
    <Column gap="xs" role="radiogroup" aria-label={t('stations.nearby')}>
      <ChipRow>
        {stations.slice(0, MOST_LISTED).map((station) => (
          <Chip
            key={`${station.lat} ${station.lng}`}
            label={joinDetails(
              station.name || t('stations.unnamed'),
              formatDistance(station.distanceKm, draft.vehicle.distanceUnit),
            )}
            isChosen={isChosen(station)}
            onPress={() => pick(station)}
          />
        ))}
      </ChipRow>
      <AppText preset="caption" color="muted">
        {t('stations.credit')}
      </AppText>
    </Column>
  );
}

export function StationField({ draft }: { draft: FillUpDraft }) {
  const { t } = useTranslation();
  const { control, others, original, vehicle, fill } = draft;
  const [typed, lat] = useWatch({ control, name: ['stationName', 'lat'] });
  const recent = useMemo(() => recentValues(others.entries, ({ fillUp }) => [fillUp.stationName]), [others]);
  // Where the driver is now says nothing about an old fill-up.
  const { isDenied, nearby, find } = useNearbyStations(!original);
  const found = isDenied ? undefined : nearby.data;

  function hint() {
    if (lat !== null) return t('stations.placed');
    if (nearby.isFetching) return t('stations.finding');
    if (nearby.isError) return t('stations.noPosition');
    return found?.stations.length === 0
      ? t('stations.none', { distance: formatDistance(NEARBY_KM, vehicle.distanceUnit) })
      : undefined;
  }

  function placeButton() {
    if (lat !== null)
      return (
        <IconButton
          icon="map-marker-alt"
          label={t('stations.removePlace')}
          onPress={() => fill({ lat: null, lng: null })}
        />
      );
    if (found)
      return <IconButton icon="crosshairs" label={t('stations.useMyPosition')} onPress={() => fill(found.position)} />;
    return !isDenied && <IconButton icon="location-arrow" label={t('stations.find')} onPress={find} />;
  }

  return (
    <>
      <TextField
        control={control}
        name="stationName"
        label={t(isDenied ? 'stations.type' : 'fillUps.station')}
        hint={hint()}
        accessory={placeButton()}
        autoCapitalize="words"
      />
      {found?.stations.length ? (
        <NearbyChips draft={draft} stations={found.stations} />
      ) : (
        <Suggestions values={recent} chosen={[typed]} onPick={(stationName) => fill({ stationName })} />
      )}
    </>
  );
}
