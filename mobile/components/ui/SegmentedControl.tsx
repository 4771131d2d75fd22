import { View } from 'react-native';
import { shadows } from '../../constants/shadows';
import { createStyles, radius, spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { playHaptic } from '../../lib/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
const HIT_SLOP = { top: 5, bottom: 5 };

interface SegmentedControlProps<Value> {
  /** Names the whole control for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} hitSlop={HIT_SLOP} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="captionEmphasized"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.md,
    backgroundColor: palette.surfaceSecondary,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md - 2,
  },
  selected: { backgroundColor: palette.surface, boxShadow: shadows.raised },
}));
