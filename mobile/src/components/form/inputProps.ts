import type { TextInputProps } from 'react-native';

export const emailInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;
