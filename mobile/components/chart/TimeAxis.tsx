import { scaleTime } from 'd3-scale';
import { startOfDay } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useFormatters } from '../../lib/format/useFormatters';
import { getPlotX } from '../../lib/history/chartPaths';
import type { TimeRange } from '../../lib/history/period';
import { Text } from '../ui';

export const TIME_AXIS_HEIGHT = 20;

const LABEL_WIDTH = 80;
const MIN_LABEL_DISTANCE = 50;
/** A label that is closer to an end of the axis would leave the card. */
const EDGE_MARGIN = 8;

interface TimeAxisProps {
  viewport: TimeRange;
  /** Labels are prepared for all of it, so that they slide in with a pan. */
  drawnRange: TimeRange;
  animatedViewport: SharedValue<TimeRange>;
  width: number;
}

export function TimeAxis({ viewport, drawnRange, animatedViewport, width }: TimeAxisProps) {
  const { formatMonthDay, formatTime, formatTimeWithSeconds } = useFormatters();
  const drawnWidth =
    getPlotX(drawnRange.endTs, viewport, width) - getPlotX(drawnRange.startTs, viewport, width);
  const ticks = listTicks(drawnRange, drawnWidth / MIN_LABEL_DISTANCE);
  const hasSeconds = ticks.some((ts) => ts % millisecondsInMinute !== 0);

  function formatTick(ts: number): string {
    if (startOfDay(ts).getTime() === ts) return formatMonthDay(ts);
    return hasSeconds ? formatTimeWithSeconds(ts) : formatTime(ts);
  }

  return (
    <View style={{ width, height: TIME_AXIS_HEIGHT }}>
      {ticks.map((ts) => (
        <TickLabel
          key={ts}
          ts={ts}
          text={formatTick(ts)}
          animatedViewport={animatedViewport}
          width={width}
        />
      ))}
    </View>
  );
}

/** Round local times that divide `range` into at most `maxIntervalCount` intervals. */
function listTicks({ startTs, endTs }: TimeRange, maxIntervalCount: number): number[] {
  const scale = scaleTime().domain([startTs, endTs]);
  const minIntervalMs = (endTs - startTs) / maxIntervalCount;
  // d3 takes the count as a hint, and may return twice as many ticks.
  for (let count = maxIntervalCount; count > 0; count--) {
    const ticks = scale.ticks(count).map(Number);
    if (ticks.every((ts, index) => ts - (ticks[index - 1] ?? 0) >= minIntervalMs)) return ticks;
  }
  return [];
}

interface TickLabelProps extends Pick<TimeAxisProps, 'animatedViewport' | 'width'> {
  ts: number;
  text: string;
}

function TickLabel({ ts, text, animatedViewport, width }: TickLabelProps) {
  const positionStyle = useAnimatedStyle(() => {
    const x = getPlotX(ts, animatedViewport.get(), width);
    return {
      opacity: x >= EDGE_MARGIN && x <= width ? 1 : 0,
      transform: [{ translateX: x - LABEL_WIDTH / 2 }],
    };
  });
  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <Text
        variant="footnote"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
