import type { TextInputProps } from 'react-native';

/** For code and file names, which the keyboard must not correct. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;
