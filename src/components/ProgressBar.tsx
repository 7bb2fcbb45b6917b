import { View } from 'react-native';
import { RADIUS } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: RADIUS.disc, backgroundColor: palette.border },
  done: { height: 8, minWidth: 8, borderRadius: RADIUS.disc, backgroundColor: palette.accent },
}));
