import type { Variable } from '@tinwire/protocol';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { spacing, usePalette } from '../../constants/theme';
import { typography } from '../../constants/typography';
import { useFormatters } from '../../lib/format/useFormatters';
import { useValueFormatter } from '../../lib/format/useValueFormatter';
import type { Summary } from '../../lib/history/buckets';
import { getPlotX } from '../../lib/history/chartPaths';
import type { TimeRange } from '../../lib/history/period';
import type { ChartPoint } from '../../lib/history/series';
import type { ChartData } from '../../lib/history/useChartData';
import type { Size } from '../../lib/useLayoutSize';
import { getVariableAppearance } from '../dashboard/variableAppearance';
import { Text } from '../ui';
import { SeriesPaths } from './SeriesPaths';
import { LABEL_CHARACTER_WIDTH, TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { useChartGestures } from './useChartGestures';

const VALUE_TICK_COUNT = 5;
const VALUE_TICK_FRACTION_DIGITS = 8;
const VERTICAL_PADDING = spacing.md;

interface PlotProps {
  variable: Variable;
  data: ChartData;
  size: Size;
  heldPoint: ChartPoint | undefined;
  onViewportChange: (viewport: TimeRange) => void;
  onHold: (ts: number | null) => void;
}

function createValueScale(extremes: Pick<Summary, 'min' | 'max'> | null, height: number) {
  const { min, max } = extremes ?? { min: 0, max: 1 };
  const margin = min === max ? Math.min(Math.abs(min), 1) || 1 : 0;
  return scaleLinear()
    .domain([min - margin, max + margin])
    .range([height - VERTICAL_PADDING, VERTICAL_PADDING])
    .nice(VALUE_TICK_COUNT);
}

export function Plot({ variable, data, size, heldPoint, ...handlers }: PlotProps) {
  const { series, extremes, viewport, bounds, drawnRange } = data;
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const formatValue = useValueFormatter(variable);
  const color = palette[getVariableAppearance(variable).color];
  const isBool = variable.type === 'bool';
  const height = size.height - TIME_AXIS_HEIGHT;

  const { getY, segments } = useMemo(() => {
    const scale = createValueScale(isBool ? null : extremes, height);
    const getRoundedY = (value: number) => Math.round(scale(value) * 10) / 10;
    const plotPoint = ({ ts, min, mean, max }: ChartPoint) => ({
      ts,
      minY: getRoundedY(isBool ? 0 : min),
      meanY: getRoundedY(isBool ? Math.round(mean) : mean),
      maxY: getRoundedY(max),
    });
    return { getY: scale, segments: series.map((segment) => segment.map(plotPoint)) };
  }, [series, extremes, isBool, height]);

  const valueTicks = isBool
    ? [0, 1].map((value) => ({ y: getY(value), label: formatValue(value === 1) }))
    : getY.ticks(VALUE_TICK_COUNT).map((value) => ({
        y: getY(value),
        label: extremes ? formatNumber(value, VALUE_TICK_FRACTION_DIGITS) : '',
      }));
  const labelWidth =
    LABEL_CHARACTER_WIDTH * Math.max(3, ...valueTicks.map(({ label }) => label.length));
  const width = size.width - spacing.sm - Math.min(labelWidth, size.width / 3);
  const { gesture, animatedViewport } = useChartGestures({ viewport, bounds, width, ...handlers });
  const cursorX = heldPoint && getPlotX(heldPoint.ts, viewport, width);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          {valueTicks.map(({ y }) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={palette.border} />
          ))}
          <SeriesPaths
            segments={segments}
            animatedViewport={animatedViewport}
            width={width}
            isStepped={isBool}
            color={color}
          />
          {heldPoint && (
            <>
              <Line
                x1={cursorX}
                x2={cursorX}
                y2={height}
                stroke={palette.textSecondary}
                strokeDasharray="3 3"
              />
              <Circle
                cx={cursorX}
                cy={getY(isBool ? Math.round(heldPoint.mean) : heldPoint.mean)}
                r={6}
                fill={color}
                stroke={palette.surface}
                strokeWidth={2.5}
              />
            </>
          )}
        </Svg>
        {valueTicks.map(({ y, label }) => (
          <Text
            key={y}
            variant="footnote"
            color="textSecondary"
            allowFontScaling={false}
            style={[styles.valueLabel, { top: y - typography.footnote.lineHeight / 2 }]}
          >
            {label}
          </Text>
        ))}
        <TimeAxis
          viewport={viewport}
          drawnRange={drawnRange}
          animatedViewport={animatedViewport}
          width={width}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0, fontVariant: ['tabular-nums'] },
});
