import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { ChartFrame, type ChartProps, PLOT } from './ChartFrame';

const WIDEST_BAND = 16;

export interface Series {
  /** Null where there is nothing to draw. */
  values: (number | null)[];
  color: keyof Palette;
}

/** Bars from zero. Several series stand side by side. */
export function BarChart({ series, ...frame }: ChartProps & { series: Series[]; startAt?: number }) {
  const { palette } = useTheme();
  const count = series[0]?.values.length ?? 0;
  const positions = Array.from({ length: count }, (_, index) => ((index + 0.5) / count) * PLOT);
  const band = Math.min(WIDEST_BAND, (0.7 * PLOT) / count);
  const width = band / series.length;
  const y = scaleLinear([0, Math.max(1, ...series.flatMap(({ values }) => values.map(Number)))], [PLOT, 0]).nice();

  function bar(order: number, index: number): string {
    const left = (positions[index] ?? 0) - band / 2 + order * width;
    return `M${left} ${PLOT}V${y(series[order]?.values[index] ?? 0)}h${width}V${PLOT}z`;
  }

  return (
    <ChartFrame {...frame} positions={positions} range={[0, y.invert(0)]}>
      {(chosen) =>
        series.map(({ color }, order) => (
          <Fragment key={color}>
            <Path
              d={positions.map((_, index) => bar(order, index)).join('')}
              fill={palette[color]}
              fillOpacity={0.45}
            />
            <Path d={bar(order, chosen)} fill={palette[color]} />
          </Fragment>
        ))
      }
    </ChartFrame>
  );
}
