import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapCamera } from '@/domain/geo/clusters';
import { useTheme } from '@/theme/theme';
import { type ClusterMapProps, ClusterPin } from './ClusterPin';

function toNativeCamera({ lat, lng, zoom }: MapCamera) {
  return { center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 };
}

export function PhoneMap({ destination, pins, onMoved }: ClusterMapProps) {
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  useEffect(() => map.current?.animateCamera(toNativeCamera(destination)), [destination]);

  async function reportMove() {
    const camera = await map.current?.getCamera();
    if (camera) onMoved({ lat: camera.center.latitude, lng: camera.center.longitude, zoom: camera.zoom ?? 0 });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialCamera={toNativeCamera(destination)}
      userInterfaceStyle={scheme}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onRegionChangeComplete={reportMove}
      style={StyleSheet.absoluteFill}
    >
      {pins.map(({ key, lat, lng, count, label, onPress }) => (
        <Marker
          key={key}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          title={label}
          onPress={onPress}
        >
          <ClusterPin count={count} />
        </Marker>
      ))}
    </MapView>
  );
}
