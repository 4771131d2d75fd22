import type { StyleProp, ViewStyle } from 'react-native';
import {
  createStyles,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  destructive: 'onAccent',
  plain: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** For toolbars and cards. */
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  loading,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={label}
      aria-busy={loading}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        disabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {loading && <Spinner color={color} />}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md, borderRadius: radius.md },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  destructive: { backgroundColor: palette.statusError },
  plain: { minHeight: MIN_TOUCH_TARGET },
  disabled: {
    backgroundColor: palette.surfaceSecondary,
    borderWidth: 1,
    borderColor: palette.border,
  },
  label: { flexShrink: 1 },
}));
