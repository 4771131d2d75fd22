import { startOfDay } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useFormatters } from '../../lib/format/useFormatters';
import { getPlotX } from '../../lib/history/chartPaths';
import type { TimeRange } from '../../lib/history/period';
import { listTimeTicks } from '../../lib/history/timeTicks';
import { Text } from '../ui';

export const TIME_AXIS_HEIGHT = 20;
export const LABEL_CHARACTER_WIDTH = 6.5;

const LABEL_WIDTH = 80;
const WIDEST_TIME = new Date(2000, 0, 1, 22, 22, 22).getTime();
/** A label that is closer to an end of the axis would leave the card. */
const EDGE_MARGIN = 8;

interface TimeAxisProps {
  viewport: TimeRange;
  /** Labels are prepared for all of it, so that they slide in with a pan. */
  drawnRange: TimeRange;
  animatedViewport: SharedValue<TimeRange>;
  width: number;
}

function isWholeMinute(ts: number): boolean {
  return ts % millisecondsInMinute === 0;
}

export function TimeAxis({ viewport, drawnRange, animatedViewport, width }: TimeAxisProps) {
  const { formatMonthDay, formatTime, formatTimeWithSeconds } = useFormatters();
  const msPerPoint = (viewport.endTs - viewport.startTs) / width;
  const listTicks = (formatLabel: (ts: number) => string) => {
    const labelWidth = formatLabel(WIDEST_TIME).length * LABEL_CHARACTER_WIDTH;
    return listTimeTicks(drawnRange, (labelWidth + spacing.lg) * msPerPoint);
  };
  const fineTicks = listTicks(formatTimeWithSeconds);
  const hasSeconds = !fineTicks.every(isWholeMinute);
  const ticks = hasSeconds ? fineTicks : listTicks(formatTime).filter(isWholeMinute);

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
