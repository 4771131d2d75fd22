import { View } from 'react-native';
import { createStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is one choice of several. */
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, icon, selected, disabled }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="captionEmphasized" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
