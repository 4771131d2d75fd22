import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, spacing } from '../../constants/theme';

/** Scrolls a comparison above the buttons that decide on it. */
export function ComparisonLayout({
  buttons,
  children,
}: {
  buttons: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  buttons: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
