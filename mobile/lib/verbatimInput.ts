import type { TextInputProps } from 'react-native';

/** For code, file names and credentials, which the keyboard must not correct. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;
