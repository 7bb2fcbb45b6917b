import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import type { PlacedFillUp } from '@/domain/analytics/places';
import { CLOSEST_ZOOM, type Cluster, clustersAt } from '@/domain/geo/clusters';
import { commonest } from '@/domain/log/groups';
import { centered, SPACE } from '@/theme/scale';
import { LinkRow } from './FillUpLinks';

interface PlaceListProps {
  reason: string;
  fillUps: PlacedFillUp[];
  onList: (fillUps: PlacedFillUp[]) => void;
}

/** Stands in for the map: the places, most visited first. */
export function PlaceList({ reason, fillUps, onList }: PlaceListProps) {
  const { t } = useTranslation();
  const places = clustersAt(fillUps, CLOSEST_ZOOM).sort((a, b) => b.points.length - a.points.length);

  function renderPlace({ item: { lat, lng, points } }: { item: Cluster<PlacedFillUp> }) {
    const name = commonest(points.map(({ stationName }) => stationName));
    return (
      <Card>
        <LinkRow
          title={name ?? `${lat.toFixed(4)}, ${lng.toFixed(4)}`}
          detail={t('transfer.fillUps', { count: points.length })}
          onPress={() => onList(points)}
        />
      </Card>
    );
  }

  return (
    <FlatList
      data={places}
      renderItem={renderPlace}
      ListHeaderComponent={<Notice kind="info" message={reason} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { ...centered('form'), gap: SPACE.sm, padding: SPACE.lg } });
