import { APIProvider, Map, Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect } from 'react';
import { CONFIG } from '@/config';
import type { MapCamera } from '@/domain/geo/clusters';
import { useTheme } from '@/theme/theme';
import type { ClusterMapProps } from './ClusterPin';

const DISC = 'M-20 0a20 20 0 1 0 40 0a20 20 0 1 0-40 0';

function Journey({ destination }: { destination: MapCamera }) {
  const map = useMap();
  useEffect(() => {
    const { zoom, ...center } = destination;
    map?.moveCamera({ center, zoom });
  }, [map, destination]);
  return null;
}

/** The default export, so that it can be loaded only when the map is opened. */
export default function DesktopMap({ destination, pins, onMoved, onFailed }: ClusterMapProps) {
  const { scheme, palette } = useTheme();
  const { zoom, ...center } = destination;
  const icon = { path: DISC, fillColor: palette.accent, fillOpacity: 1, strokeColor: palette.ink, strokeWeight: 2 };

  return (
    <APIProvider apiKey={CONFIG.googleMapsKeys.web ?? ''} onError={onFailed}>
      <Map
        defaultCenter={center}
        defaultZoom={zoom}
        colorScheme={scheme === 'dark' ? 'DARK' : 'LIGHT'}
        clickableIcons={false}
        streetViewControl={false}
        onCameraChanged={({ detail }) => onMoved({ ...detail.center, zoom: detail.zoom })}
      >
        <Journey destination={destination} />
        {pins.map(({ key, lat, lng, count, label, onPress }) => (
          <Marker
            key={key}
            position={{ lat, lng }}
            icon={icon}
            label={{ text: String(count), color: palette.ink }}
            title={label}
            onClick={onPress}
          />
        ))}
      </Map>
    </APIProvider>
  );
}
