import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import type { Series } from './BarChart';
import { ChartFrame, type ChartProps, PLOT } from './ChartFrame';

/** Room for the dot on the first and the last point. */
const MARGIN = 2;

interface LineChartProps extends ChartProps {
  days: string[];
  /** The first is the subject, and has the area under it. */
  series: Series[];
  /** Drawn across as a dashed line. */
  level?: number;
  /** Values beyond these are pinned at the edge. */
  limits?: number[];
  startAt?: number;
}

export function LineChart({ days, series, level, limits = [-Infinity, Infinity], ...frame }: LineChartProps) {
  const { palette } = useTheme();
  const times = days.map((day) => Date.parse(day));
  const positions = times.map(scaleLinear([Math.min(...times), Math.max(...times)], [MARGIN, PLOT - MARGIN]));
  const drawn = series.flatMap(({ values }) => values).filter((value) => value !== null);
  const bottom = Math.max(Math.min(...drawn) * 0.95, Math.min(...limits));
  const top = Math.min(Math.max(...drawn) * 1.05, Math.max(...limits));
  const y = scaleLinear([bottom, top], [PLOT, 0]).clamp(true);

  function pointsOf({ values }: Series, only?: number): [number, number][] {
    return values.flatMap((value, index) =>
      value === null || (only ?? index) !== index ? [] : [[positions[index] ?? 0, y(value)]],
    );
  }

  function pen(color: keyof Palette, strokeWidth: number) {
    return {
      stroke: palette[color],
      strokeWidth,
      fill: 'none',
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
      vectorEffect: 'non-scaling-stroke',
    } as const;
  }

  return (
    <ChartFrame {...frame} positions={positions} range={[bottom, top]}>
      {(chosen) => (
        <>
          {level !== undefined && <Path d={`M0 ${y(level)}H${PLOT}`} {...pen('muted', 1)} strokeDasharray="4 4" />}
          {series.map((one, order) => (
            <Fragment key={one.color}>
              {order === 0 && (
                <Path d={area().y0(PLOT)(pointsOf(one)) ?? ''} fill={palette[one.color]} fillOpacity={0.12} />
              )}
              <Path d={line()(pointsOf(one)) ?? ''} {...pen(one.color, 2)} />
              {/* A circle would be stretched with the plot, so the dot is a very short line with round ends. */}
              {pointsOf(one, chosen).map((point) => (
                <Path key="dot" d={`M${point.join(' ')}h0.01`} {...pen(one.color, 9)} />
              ))}
            </Fragment>
          ))}
        </>
      )}
    </ChartFrame>
  );
}
