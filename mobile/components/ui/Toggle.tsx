import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from 'react-native';
import { shadows } from '../../constants/shadows';
import {
  ANIMATION_DURATION_MS,
  applyOpacity,
  createStyles,
  MIN_TOUCH_TARGET,
  radius,
} from '../../constants/theme';
import { playHaptic } from '../../lib/haptics';
import { Touchable } from './Touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playHaptic('impact');
        onChange(!value);
      }}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: applyOpacity(palette.borderStrong, 0.45),
  },
  trackOn: { backgroundColor: palette.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: palette.thumb,
    boxShadow: shadows.raised,
  },
}));
