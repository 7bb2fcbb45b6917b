import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/theme';

const GRID = 96;

const PUMP =
  'M5 1h10a2 2 0 0 1 2 2v10h2a2 2 0 0 1 2 2v5h2V9l-4-4 1.5-1.5L25 8v12a3 3 0 0 1-6 0v-5h-2v9h2v3H1v-3h2V3a2 2 0 0 1 2-2zM6 4v7h8V4z';
const DROP = 'M14 1c4 6 9 11 9 17a9 9 0 0 1-18 0c0-6 5-11 9-17z';
const GAUGE = 'M2 24a14 14 0 1 1 24 0zM19 8l-6 9a2.5 2.5 0 1 0 3 1.5z';
const ROAD = 'M8 4h5v4h2V4h5l8 20H15.5v-5h-3v5H0zM13 11v5h2v-5z';

const MOTIFS = [
  { path: PUMP, x: 12, y: 24, tilt: 12 },
  { path: GAUGE, x: 108, y: 28, tilt: -10 },
  { path: DROP, x: 58, y: 122, tilt: -8 },
  { path: ROAD, x: 156, y: 120, tilt: 6 },
];

export const Wallpaper = memo(function Wallpaper() {
  const { palette } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.wallpaper}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={2 * GRID} height={2 * GRID} patternUnits="userSpaceOnUse">
            {MOTIFS.map(({ path, x, y, tilt }) => (
              <Path
                key={path}
                d={path}
                transform={`translate(${x} ${y}) rotate(${tilt})`}
                fill={palette.text}
                fillOpacity={0.05}
                fillRule="evenodd"
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ wallpaper: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
