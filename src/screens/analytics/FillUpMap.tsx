import { type ComponentType, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClusterMapProps } from '@/components/map/ClusterPin';
import type { PlacedFillUp } from '@/domain/analytics/places';
import { cameraFor, CLOSEST_ZOOM, clustersAt, isInSight } from '@/domain/geo/clusters';

interface FillUpMapProps {
  ClusterMap: ComponentType<ClusterMapProps>;
  fillUps: PlacedFillUp[];
  onList: (fillUps: PlacedFillUp[]) => void;
  onFailed: () => void;
}

export function FillUpMap({ ClusterMap, fillUps, onList, onFailed }: FillUpMapProps) {
  const { t } = useTranslation();
  const [destination, setDestination] = useState(() => cameraFor(fillUps));
  const [camera, setCamera] = useState(destination);
  const zoom = Math.floor(camera.zoom);
  const clusters = useMemo(() => clustersAt(fillUps, zoom), [fillUps, zoom]);

  /** Zooms in while that would split the cluster, and lists it once it is a single place. */
  function open(points: PlacedFillUp[]) {
    const closer = cameraFor(points);
    if (closer.zoom < CLOSEST_ZOOM) setDestination(closer);
    else onList(points);
  }

  const pins = clusters
    .filter((cluster) => isInSight(cluster, camera))
    .map(({ points, ...place }) => ({
      ...place,
      count: points.length,
      label: t('transfer.fillUps', { count: points.length }),
      onPress: () => open(points),
    }));
  return <ClusterMap destination={destination} pins={pins} onMoved={setCamera} onFailed={onFailed} />;
}
