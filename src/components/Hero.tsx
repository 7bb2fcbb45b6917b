import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/theme/scale';
import { useTheme } from '@/theme/theme';

export const TO_BOTTOM_RIGHT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The accent card at the top of a screen. Text on it is in the `ink` colour. */
export function Hero({ children }: PropsWithChildren) {
  const { palette } = useTheme();
  return (
    <LinearGradient colors={[palette.heroStart, palette.heroEnd]} {...TO_BOTTOM_RIGHT} style={styles.hero}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ hero: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.hero } });
