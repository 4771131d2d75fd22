import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../constants/theme';

interface ScreenProps {
  header?: ReactNode;
  children?: ReactNode;
}

/** Its content runs under the home indicator, and must add the bottom inset itself. */
export function EdgeToEdgeScreen({ header, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {children}
    </View>
  );
}

/** Keeps its content inside the safe area and above the keyboard. It adds no margins. */
export function Screen({ header, children }: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <EdgeToEdgeScreen header={header}>
        <View style={[styles.screen, { marginBottom: bottom }]}>{children}</View>
      </EdgeToEdgeScreen>
    </KeyboardAvoidingView>
  );
}

/** Scrolls its content under a fixed header, with side margins and a gap between children. */
export function ScrollScreen({
  header,
  contentContainerStyle,
  ...props
}: ScreenProps & ScrollViewProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <EdgeToEdgeScreen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        {...props}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: bottom + spacing.xl },
          contentContainerStyle,
        ]}
      />
    </EdgeToEdgeScreen>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
