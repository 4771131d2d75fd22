import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent and centres itself in it. */
export function EmptyState({ icon, color, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <IconDisc icon={icon} color={color} size={72} />
      <View style={styles.section}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.section}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg + spacing.xs,
    padding: spacing.xl,
  },
  section: { minWidth: 200, maxWidth: 320, gap: spacing.sm },
});
