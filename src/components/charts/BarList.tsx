import { StyleSheet, View } from 'react-native';
import type { Palette } from '@/theme/palette';
import { RADIUS } from '@/theme/scale';
import { useTheme } from '@/theme/theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

interface ListedBar {
  key: string;
  label: string;
  value: number | null;
  text: string;
  color?: keyof Palette;
}

/** A few named values, each over a bar in proportion to the largest. */
export function BarList({ bars }: { bars: ListedBar[] }) {
  const { palette } = useTheme();
  const largest = Math.max(...bars.map(({ value }) => value ?? 0));

  return bars.map(({ key, label, value, text, color = 'accent' }) => (
    <Column key={key} gap="xs" accessible role="img" aria-label={`${label}: ${text}`}>
      <Row spread>
        <AppText preset="detail" style={styles.label}>
          {label}
        </AppText>
        <AppText preset="label">{text}</AppText>
      </Row>
      <View
        style={[styles.bar, { width: `${value ? (100 * value) / largest : 0}%`, backgroundColor: palette[color] }]}
      />
    </Column>
  ));
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  bar: { height: 8, borderRadius: RADIUS.disc },
});
