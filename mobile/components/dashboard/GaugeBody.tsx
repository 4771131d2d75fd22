import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { applyOpacity, spacing, usePalette } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { getGaugeRange } from '../../lib/dashboard/gaugeRange';
import { useFormatters } from '../../lib/format/useFormatters';
import { Text } from '../ui';
import { tileStyles } from './tileStyles';
import { TileValue } from './TileValue';
import type { TileBodyProps } from './useTileState';

const RADIUS = 56;
const STROKE_WIDTH = 10;
const CENTER = RADIUS + STROKE_WIDTH / 2;
const VALUE_WIDTH = 2 * (RADIUS - STROKE_WIDTH);

/** An arc from the left end of the half circle, clockwise by `angle` radians. */
function buildArcPath(angle: number): string {
  const endX = CENTER - RADIUS * Math.cos(angle);
  const endY = CENTER - RADIUS * Math.sin(angle);
  return `M${CENTER - RADIUS} ${CENTER}A${RADIUS} ${RADIUS} 0 0 1 ${endX} ${endY}`;
}

export function GaugeBody({ state }: TileBodyProps) {
  const color = usePalette()[state.color];
  const { formatMeasurement } = useFormatters();
  const value = typeof state.value === 'number' ? state.value : null;
  const { min, max } = getGaugeRange(state.variable, value ?? 0);
  const getAngle = scaleLinear([min, max], [0, Math.PI]).clamp(true);

  return (
    <View aria-hidden style={tileStyles.content}>
      <View style={styles.gauge}>
        <Svg width={2 * CENTER} height={RADIUS + STROKE_WIDTH}>
          <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
            <Path d={buildArcPath(Math.PI)} stroke={applyOpacity(color, 0.18)} />
            {value !== null && <Path d={buildArcPath(getAngle(value))} stroke={color} />}
          </G>
        </Svg>
        <View style={styles.value}>
          <TileValue state={state} availableWidth={VALUE_WIDTH} />
        </View>
      </View>
      <View style={[styles.gauge, styles.limits]}>
        {[min, max].map((limit, index) => (
          <Text
            key={index}
            variant="footnote"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.limit}
          >
            {formatMeasurement(limit)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: 2 * CENTER, alignSelf: 'center' },
  value: {
    position: 'absolute',
    left: STROKE_WIDTH,
    right: STROKE_WIDTH,
    bottom: -spacing.xs,
    alignItems: 'center',
  },
  limits: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
  limit: { minWidth: STROKE_WIDTH },
});
