import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ClusterMapProps, ClusterPin } from '@/components/map/ClusterPin';
import { Touchable } from '@/components/Touchable';
import { offsetOnMap } from '@/domain/geo/clusters';

/** Lays pins out as a map would, on a blank ground, with no key and no network. */
export function KeylessMap({ destination, pins, onMoved }: ClusterMapProps) {
  useEffect(() => onMoved(destination), [destination, onMoved]);

  return (
    <View style={styles.ground}>
      {pins.map((pin) => {
        const { x, y } = offsetOnMap(pin, destination);
        return (
          <Touchable
            key={pin.key}
            label={pin.label}
            onPress={pin.onPress}
            style={[styles.pin, { transform: [{ translateX: x }, { translateY: y }] }]}
          >
            <ClusterPin count={pin.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  pin: { position: 'absolute' },
});
