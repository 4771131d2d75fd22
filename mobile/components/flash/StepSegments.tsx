import type { Step } from '@tinwire/flasher';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';

/** Hidden from screen readers: the header states the step in words. */
export function StepSegments({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {steps.map(({ number, status }) => (
        <View key={number} style={[styles.segment, styles[status]]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  segment: { flex: 1, height: 4, borderRadius: radius.full },
  pending: { backgroundColor: palette.border },
  active: { backgroundColor: palette.accent },
  done: { backgroundColor: palette.accent },
  failed: { backgroundColor: palette.statusError },
}));
