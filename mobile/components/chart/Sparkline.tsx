import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, curveStep } from 'd3-shape';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { TimeRange } from '../../lib/history/period';
import type { ChartPoint, Series } from '../../lib/history/series';

const TOP_PADDING = 4;
const BOTTOM_PADDING = 12;

interface SparklineProps {
  series: Series;
  range: TimeRange;
  isStepped: boolean;
  color: string;
  width: number;
  height: number;
}

export function Sparkline({ series, range, isStepped, color, width, height }: SparklineProps) {
  const gradientId = useId();
  const points = series.flat();
  const means = points.map(({ mean }) => mean);
  const getX = scaleLinear([points[0]?.ts ?? range.startTs, range.endTs], [0, width]);
  const getY = scaleLinear(isStepped ? [0, 1] : [Math.min(...means), Math.max(...means)], [
    height - BOTTOM_PADDING,
    TOP_PADDING,
  ]);
  const buildArea = area<ChartPoint>()
    .curve(isStepped ? curveStep : curveMonotoneX)
    .x(({ ts }) => getX(ts))
    .y0(height)
    .y1(({ mean }) => getY(mean));
  const buildLine = buildArea.lineY1();

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.24} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={series.map((segment) => buildArea(segment)).join('')} fill={`url(#${gradientId})`} />
      <Path
        d={series.map((segment) => buildLine(segment)).join('')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
