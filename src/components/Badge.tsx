import { StyleSheet, View } from 'react-native';
import { tint } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/scale';
import { useTheme } from '@/theme/theme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  color?: 'muted' | 'accentOnTint' | 'info' | 'bad';
}

export function Badge({ label, color = 'muted' }: BadgeProps) {
  const { palette } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tint(palette[color]) }]}>
      <AppText preset="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.badge },
});
