import type { SceneName } from '@tinwire/flasher';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, spacing } from '../../constants/theme';
import { OfflineBanner, Screen, Text } from '../ui';
import { Hero } from './Hero';

interface SetupLayoutProps {
  header: ReactNode;
  scene: SceneName;
  title: string;
  message: string;
  /** The buttons, which stay above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function SetupLayout({ header, scene, title, message, footer, children }: SetupLayoutProps) {
  const { t } = useTranslation('flash');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <Screen header={header}>
      <OfflineBanner message={t('offline')} />
      {/* The key makes each new headline start at the top. */}
      <ScrollView
        key={title}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!isKeyboardVisible && <Hero scene={scene} />}
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.body}>
          <View aria-live="polite" style={styles.headline}>
            <Text role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </View>
          {children}
        </Animated.View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { gap: spacing.lg },
  headline: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  title: { fontSize: 24, lineHeight: 30 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
