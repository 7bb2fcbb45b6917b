import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Action } from '@/store/toast';
import { RADIUS, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { Touchable } from './Touchable';

type CardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

export function Card({ style, children }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

export function CardButton({ style, ...props }: CardProps & Action) {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.card, style]} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
