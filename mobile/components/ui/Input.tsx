import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, MIN_TOUCH_TARGET, usePalette } from '../../constants/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The borderless text input inside TextField, SearchBar and PillInput. */
export function Input({ style, ...props }: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accent}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    fontSize: 16,
    color: palette.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
