import Slider from '@react-native-community/slider';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { applyOpacity, MIN_TOUCH_TARGET, spacing, usePalette } from '../../constants/theme';
import { getSliderRange, roundToStep } from '../../lib/dashboard/sliderRange';
import { useValueFormatter } from '../../lib/format/useValueFormatter';
import { playHaptic } from '../../lib/haptics';
import { Quantity } from '../ui';
import { tileStyles } from './tileStyles';
import type { TileBodyProps } from './useTileState';

/** The native slider computes in single precision, so it gets whole positions instead of values. */
const MAX_POSITION = 1000;
const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderBody({ state }: TileBodyProps) {
  const { tile, variable, label, canWrite, setValue } = state;
  const color = usePalette()[state.color];
  const formatValue = useValueFormatter(variable);
  // While a finger is down, its position overrides every incoming value.
  const [dragPosition, setDragPosition] = useState<number | null>(null);
  // A slider that is disabled during a drag never reports the release.
  if (!canWrite && dragPosition !== null) setDragPosition(null);

  const range = getSliderRange(tile);
  const scale = scaleLinear([range.min, range.max], [0, MAX_POSITION]).clamp(true);
  const getValueAt = (position: number) => roundToStep(scale.invert(position), range);
  const value = typeof state.value === 'number' ? state.value : range.min;
  const position = dragPosition ?? Math.round(scale(value));
  const valueText = dragPosition === null ? state.valueText : formatValue(getValueAt(dragPosition));
  const widestText = [range.min, range.min + range.step, range.max - range.step, range.max]
    .map(formatValue)
    .reduce((widest, text) => (text.length > widest.length ? text : widest));

  function moveThumb(newPosition: number): void {
    if (getValueAt(newPosition) !== getValueAt(position)) playHaptic('selection');
    setDragPosition((previous) => (previous === null ? null : newPosition));
  }

  function releaseThumb(finalPosition: number): void {
    playHaptic('impact');
    setValue(getValueAt(finalPosition));
    setDragPosition(null);
  }

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (canWrite) setValue(roundToStep(value + direction * range.step, range));
  }

  return (
    <View style={tileStyles.controlRow}>
      <View aria-hidden style={tileStyles.controlValue}>
        <Quantity value={valueText} unit={variable.unit} size="large" muted={state.isMuted} />
        {/* Reserves the width of the widest value, so that the track keeps its length. */}
        <View style={styles.spacer}>
          <Quantity value={widestText.replace(/\d/g, '0')} unit={variable.unit} size="large" />
        </View>
      </View>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-disabled={!canWrite}
        aria-valuemin={0}
        aria-valuemax={MAX_POSITION}
        aria-valuenow={position}
        aria-valuetext={`${valueText} ${variable.unit ?? ''}`.trim()}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepValue}
        style={styles.track}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            maximumValue={MAX_POSITION}
            step={1}
            value={position}
            disabled={!canWrite}
            onSlidingStart={setDragPosition}
            onValueChange={moveThumb}
            onSlidingComplete={releaseThumb}
            minimumTrackTintColor={color}
            maximumTrackTintColor={applyOpacity(color, 0.25)}
            thumbTintColor={color}
            thumbSize={THUMB_SIZE}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { height: 0, overflow: 'hidden' },
  track: { flex: 1, minWidth: '45%', marginLeft: spacing.xs },
  slider: { height: MIN_TOUCH_TARGET },
});
