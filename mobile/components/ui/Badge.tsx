import { View } from 'react-native';
import {
  applyOpacity,
  createStyles,
  radius,
  spacing,
  usePalette,
  type ColorName,
} from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Dot } from './Dot';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  dot?: boolean;
}

export function Badge({ label, color = 'textSecondary', icon, dot }: BadgeProps) {
  const styles = useStyles();
  const backgroundColor = applyOpacity(usePalette()[color]);
  return (
    <View style={styles.base}>
      <View style={[styles.badge, { backgroundColor }]}>
        {dot && <Dot color={color} />}
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="captionEmphasized" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  // An opaque base keeps the label's contrast the same on every background.
  base: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
}));
