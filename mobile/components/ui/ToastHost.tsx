import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/shadows';
import { ANIMATION_DURATION_MS, createStyles, radius, spacing } from '../../constants/theme';
import { hideToast, useToastStore } from '../../lib/stores/toast';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'statusSuccess', durationMs: 2500 },
  error: { icon: 'alert-circle', color: 'statusError', durationMs: 5000 },
} as const;

/** Shows the message of `showToast` at the top, where no keyboard or sheet covers it. */
export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { icon, color } = TONES[toast.tone];
  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, { top: top + spacing.sm }]}
    >
      <Icon name={icon} color={color} size={22} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
