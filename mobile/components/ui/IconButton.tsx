import { createStyles, MIN_TOUCH_TARGET, radius, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  /** Matches a compact secondary Button. */
  outlined?: boolean;
  disabled?: boolean;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 24,
  outlined,
  disabled,
  loading,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={label}
      aria-busy={loading}
      style={[styles.button, outlined && styles.outlined, disabled && styles.disabled]}
    >
      {loading ? <Spinner color={color} /> : <Icon name={icon} size={size} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.35 },
}));
