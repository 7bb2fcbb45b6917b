import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/theme/scale';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

export function Row({ wrap, spread, style, ...props }: StackProps & { wrap?: boolean; spread?: boolean }) {
  return <Column gap="sm" {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
