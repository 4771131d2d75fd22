import { View, type ViewProps } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';

interface CardProps extends ViewProps {
  /** False lets the content reach the edges. */
  padded?: boolean;
}

export function Card({ padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, padded && styles.padded, style]} />;
}

const useStyles = createStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
