import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../../lib/haptics';
import type { TimeRange } from '../../lib/history/period';
import { hasDrifted, panViewport, zoomViewport } from '../../lib/history/viewport';

const HOLD_DELAY_MS = 250;
const PAN_THRESHOLD = 12;
const DOUBLE_TAP_SCALE = 4;

interface ChartGestureOptions {
  viewport: TimeRange;
  bounds: TimeRange;
  width: number;
  onViewportChange: (viewport: TimeRange) => void;
  /** Receives the time under a holding finger, and null when it lifts. */
  onHold: (ts: number | null) => void;
}

/**
 * Gestures move `animatedViewport` on the UI thread. React hears of it only when they end, or when
 * it has moved so far that the axes and the data must follow.
 */
export function useChartGestures(options: ChartGestureOptions) {
  const { viewport, bounds, width, onViewportChange, onHold } = options;
  const animatedViewport = useSharedValue(viewport);
  const reportedViewport = useSharedValue(viewport);
  const isMoving = useSharedValue(false);

  useEffect(() => {
    if (isMoving.get()) return;
    animatedViewport.set(viewport);
    reportedViewport.set(viewport);
  }, [viewport, isMoving, animatedViewport, reportedViewport]);

  const reportViewport = () => {
    'worklet';
    reportedViewport.set(animatedViewport.get());
    scheduleOnRN(onViewportChange, animatedViewport.get());
  };
  const moveViewport = (newViewport: TimeRange) => {
    'worklet';
    isMoving.set(true);
    animatedViewport.set(newViewport);
    if (hasDrifted(newViewport, reportedViewport.get())) reportViewport();
  };
  const finishMove = () => {
    'worklet';
    isMoving.set(false);
    reportViewport();
  };
  const reportHold = ({ x }: { x: number }) => {
    'worklet';
    const { startTs, endTs } = animatedViewport.get();
    scheduleOnRN(onHold, startTs + (x / width) * (endTs - startTs));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX }) => {
      moveViewport(zoomViewport(animatedViewport.get(), scaleChange, focalX / width, bounds));
    })
    .onEnd(finishMove);
  const pan = Gesture.Pan()
    .averageTouches(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onChange(({ changeX }) => {
      moveViewport(panViewport(animatedViewport.get(), changeX / width, bounds));
    })
    .onEnd(finishMove);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x }) => {
      moveViewport(zoomViewport(animatedViewport.get(), DOUBLE_TAP_SCALE, x / width, bounds));
    })
    .onEnd(finishMove);
  const hold = Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart((event) => {
      scheduleOnRN(playHaptic, 'impact');
      reportHold(event);
    })
    .onUpdate(reportHold)
    .onEnd(() => scheduleOnRN(onHold, null));

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap, hold);
  return { gesture, animatedViewport };
}
