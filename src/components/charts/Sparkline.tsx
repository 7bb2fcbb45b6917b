import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/theme/theme';

const WIDTH = 104;
const HEIGHT = 36;
const DOT = 4;

/** The drift of a few figures, drawn in ink on a hero. */
export function Sparkline({ values }: { values: number[] }) {
  const { palette } = useTheme();
  const x = scaleLinear([0, values.length - 1], [DOT, WIDTH - DOT]);
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [HEIGHT - DOT, DOT]);
  const path = line<number>((_, index) => x(index), y)(values);

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={path ?? ''} fill="none" stroke={palette.ink} strokeWidth={2} strokeLinejoin="round" />
        <Circle cx={WIDTH - DOT} cy={y(values.at(-1) ?? 0)} r={DOT} fill={palette.ink} />
      </Svg>
    </View>
  );
}
