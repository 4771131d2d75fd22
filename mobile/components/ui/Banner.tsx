import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  applyOpacity,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  usePalette,
  type ColorName,
} from '../../constants/theme';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'chartBlue', icon: 'information-circle-outline' },
  success: { color: 'statusSuccess', icon: 'checkmark-circle-outline' },
  warning: { color: 'statusWarning', icon: 'warning-outline' },
  error: { color: 'statusError', icon: 'alert-circle-outline' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, message, icon = TONES[tone].icon, action, style }: BannerProps) {
  const { color } = TONES[tone];
  const backgroundColor = applyOpacity(usePalette()[color]);
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionEmphasized" align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
