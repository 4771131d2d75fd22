import { line } from 'd3-shape';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createStyles, spacing, usePalette } from '../../constants/theme';
import { findRoundNumberAbove } from '../../lib/findRoundNumberAbove';
import { useFormatters } from '../../lib/format/useFormatters';
import { convertDistance, projectTrack } from '../../lib/map/trackGeometry';
import type { TrackMapProps } from '../../lib/services/services';
import { useLayoutSize, type Size } from '../../lib/useLayoutSize';
import { Text } from '../ui';
import { MARKER_SIZE, PositionMarker } from './PositionMarker';

const MIN_GRID_SPACING = 22;
const MAX_ZOOM = 64;

/** The track on a grid with a scale, north up. It needs no map service. */
export function TrackDrawing(props: TrackMapProps) {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.background]}>
      {size && <SizedDrawing {...props} {...size} />}
    </View>
  );
}

/** `x` and `y` are the offset of the track's centre from that of the view. */
function useCamera(isEnabled: boolean) {
  const [camera, setCamera] = useState({ x: 0, y: 0, zoom: 1 });
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setCamera(({ x, y, zoom }) => ({ x: x + changeX, y: y + changeY, zoom })),
    );
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setCamera(({ x, y, zoom }) => {
        const factor = Math.min(Math.max(scaleChange, 1 / zoom), MAX_ZOOM / zoom);
        return { x: x * factor, y: y * factor, zoom: zoom * factor };
      }),
    );
  return { camera, gesture: Gesture.Simultaneous(pan, pinch) };
}

/** The positions from 0 to `length` of lines `gap` apart, one of which passes through `origin`. */
function listGridLines(origin: number, gap: number, length: number): number[] {
  const offset = origin - Math.floor(origin / gap) * gap;
  return Array.from({ length: Math.ceil(length / gap) }, (_, index) => offset + index * gap);
}

function SizedDrawing({ track, interactive = false, width, height }: TrackMapProps & Size) {
  const styles = useStyles();
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const { camera, gesture } = useCamera(interactive);
  const projection = useMemo(() => projectTrack(track), [track]);

  const scale = camera.zoom * Math.min(width / projection.width, height / projection.height);
  const originX = width / 2 + camera.x;
  const originY = height / 2 + camera.y;
  const vertices = projection.points.map(({ x, y }): [number, number] => [
    originX + x * scale,
    originY + y * scale,
  ]);
  const [startX, startY] = vertices[0] ?? [originX, originY];
  const [endX, endY] = vertices.at(-1) ?? [originX, originY];
  const trackPath = line()(vertices) ?? '';

  const gridMetres = findRoundNumberAbove(MIN_GRID_SPACING / scale);
  const gridGap = gridMetres * scale;
  const gridDistance = convertDistance(gridMetres);
  const gridPath = [
    ...listGridLines(originX, gridGap, width).map((x) => `M${x} 0V${height}`),
    ...listGridLines(originY, gridGap, height).map((y) => `M0 ${y}H${width}`),
  ].join('');

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-hidden>
        <Svg width={width} height={height}>
          <Path d={gridPath} stroke={palette.borderStrong} strokeOpacity={0.2} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={trackPath} stroke={palette.surface} strokeWidth={7} />
            <Path d={trackPath} stroke={palette.chartBlue} strokeWidth={3} />
          </G>
          <Circle
            cx={startX}
            cy={startY}
            r={4.5}
            fill={palette.surface}
            stroke={palette.chartBlue}
            strokeWidth={2.5}
          />
        </Svg>
        <View
          style={[styles.marker, { left: endX - MARKER_SIZE / 2, top: endY - MARKER_SIZE / 2 }]}
        >
          <PositionMarker />
        </View>
        <View style={styles.scale}>
          <Text variant="footnote" color="textSecondary">
            {formatNumber(gridDistance.amount)} {gridDistance.unit}
          </Text>
          <View style={[styles.scaleBar, { width: gridGap }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((palette) => ({
  background: { overflow: 'hidden', backgroundColor: palette.surfaceSecondary },
  marker: { position: 'absolute' },
  scale: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.textSecondary },
}));
