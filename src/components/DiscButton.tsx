import type { StyleProp, ViewStyle } from 'react-native';
import type { Action } from '@/store/toast';
import { RADIUS } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 56;
const MARGIN = 20;

/** What a list leaves under its last row, so that the floating button covers nothing. */
export const FLOATING_BUTTON_ROOM = SIZE + 2 * MARGIN;

export function DiscButton({ icon, style, ...action }: Action & { icon: string; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <Touchable {...action} style={[styles.disc, style]}>
      <Icon name={icon} size={20} color="ink" />
    </Touchable>
  );
}

export function FloatingButton(action: Action) {
  const styles = useStyles();
  return <DiscButton {...action} icon="plus" style={styles.floating} />;
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS.disc,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
  floating: { position: 'absolute', right: MARGIN, bottom: MARGIN, boxShadow: `0 4px 12px ${palette.accent}66` },
}));
