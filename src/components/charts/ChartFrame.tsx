import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg from 'react-native-svg';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

/** Marks are drawn on a square of this size that is stretched to fit, so nothing waits to be measured. */
export const PLOT = 100;

export interface Readout {
  value: string;
  detail: string;
}

export interface ChartProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  readoutAt: (index: number) => Readout;
  labelAt: (index: number) => string;
  formatAxis: (value: number) => string;
}

interface ChartFrameProps extends ChartProps {
  /** How far across the plot each data point is. */
  positions: number[];
  range: [bottom: number, top: number];
  /** The point that is read out until another is touched. The last, unless given. */
  startAt?: number;
  children: (chosen: number) => ReactNode;
}

function nearest(positions: number[], target: number): number {
  const distances = positions.map((position) => Math.abs(position - target));
  return distances.indexOf(Math.min(...distances));
}

/** The first, the last, and the middle one if it is clear of both. Labels that repeat are left out. */
function ticksOf(positions: number[], labelAt: ChartProps['labelAt']) {
  const middle = nearest(positions, PLOT / 2);
  const isCentral = Math.abs((positions[middle] ?? 0) - PLOT / 2) < PLOT / 10;
  const ticks = [0, isCentral ? middle : 0, positions.length - 1].map((index) => ({
    label: labelAt(index),
    at: positions[index] ?? 0,
  }));
  return ticks.filter(({ label }, index) => label !== ticks[index - 1]?.label);
}

/** Axes around some marks, with a readout above that follows the finger and stays. */
export function ChartFrame({
  summary,
  readoutAt,
  labelAt,
  formatAxis,
  positions,
  range,
  startAt,
  children,
}: ChartFrameProps) {
  const styles = useStyles();
  const width = useRef(1);
  const [touchedAt, setTouchedAt] = useState<number | null>(null);
  const chosen = touchedAt === null ? (startAt ?? positions.length - 1) : nearest(positions, touchedAt);
  const { value, detail } = readoutAt(chosen);

  function follow(event: GestureResponderEvent) {
    setTouchedAt((event.nativeEvent.locationX / width.current) * PLOT);
  }

  return (
    <Column gap="sm">
      <AppText preset="figure">
        {value}{' '}
        <AppText preset="detail" color="muted">
          {detail}
        </AppText>
      </AppText>
      <Row accessible role="img" aria-label={summary} style={styles.chart}>
        <View style={styles.axis}>
          <AppText preset="caption" color="muted">
            {formatAxis(range[1])}
          </AppText>
          <AppText preset="caption" color="muted">
            {formatAxis(range[0])}
          </AppText>
        </View>
        <Column fill gap="xs">
          <View
            style={styles.plot}
            onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={follow}
            onResponderMove={follow}
          >
            <Svg width="100%" height="100%" viewBox={`0 0 ${PLOT} ${PLOT}`} preserveAspectRatio="none">
              {children(chosen)}
            </Svg>
          </View>
          <View style={styles.ticks}>
            {ticksOf(positions, labelAt).map(({ label, at }) => (
              <View key={label} style={styles.tick}>
                <View style={{ flexGrow: at }} />
                <AppText preset="caption" color="muted" maxFontSizeMultiplier={1.3}>
                  {label}
                </AppText>
                <View style={{ flexGrow: PLOT - at }} />
              </View>
            ))}
          </View>
        </Column>
      </Row>
    </Column>
  );
}

const PLOT_HEIGHT = 112;

const useStyles = themedStyles((palette) => ({
  chart: { alignItems: 'flex-start' },
  axis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  plot: {
    height: PLOT_HEIGHT,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    pointerEvents: 'box-only',
  },
  ticks: { flexDirection: 'row' },
  // Each tick spans the whole axis and takes no room from the next.
  tick: { flexDirection: 'row', width: '100%', marginRight: '-100%' },
}));
