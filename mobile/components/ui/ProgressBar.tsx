import { View } from 'react-native';
import { applyOpacity, createStyles, radius } from '../../constants/theme';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ percent, label }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    height: 6,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: applyOpacity(palette.accent, 0.18),
  },
  fill: { flex: 1, backgroundColor: palette.accent },
}));
