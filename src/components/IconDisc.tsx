import { View } from 'react-native';
import { tint } from '@/theme/palette';
import { RADIUS } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { Icon } from './Icon';

export function IconDisc({ icon, size = 40 }: { icon: string; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={size * 0.4} color="accentOnTint" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.disc,
    backgroundColor: tint(palette.accent),
  },
}));
