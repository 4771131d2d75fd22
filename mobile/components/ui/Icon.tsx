import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type ColorName } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control around an icon carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
