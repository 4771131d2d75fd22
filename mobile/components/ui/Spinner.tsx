import { ActivityIndicator } from 'react-native';
import { usePalette, type ColorName } from '../../constants/theme';

interface SpinnerProps {
  color?: ColorName;
  /** Omit where the surrounding text already says that work is in progress. */
  label?: string;
}

export function Spinner({ color = 'accent', label }: SpinnerProps) {
  const palette = usePalette();
  return <ActivityIndicator color={palette[color]} aria-label={label} aria-hidden={!label} />;
}
