import { View } from 'react-native';
import type { MapCamera } from '@/domain/geo/clusters';
import type { Position } from '@/domain/geo/position';
import { RADIUS, TOUCH_TARGET } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';

export interface Pin extends Position {
  key: string;
  count: number;
  label: string;
  onPress: () => void;
}

export interface ClusterMapProps {
  /** The map goes here whenever this changes. The driver can then move it freely. */
  destination: MapCamera;
  pins: Pin[];
  onMoved: (camera: MapCamera) => void;
  onFailed: () => void;
}

export function ClusterPin({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <AppText preset="label" color="ink" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pin: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.disc,
    borderColor: palette.ink,
    backgroundColor: palette.accent,
  },
}));
