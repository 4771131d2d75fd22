import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette, type ColorName } from '../../constants/theme';
import { typography, type TextVariant } from '../../constants/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
    />
  );
}
