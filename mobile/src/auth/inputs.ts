import { MIN_PASSWORD_LENGTH } from '@sports-complex/contract';
import type { TextInputProps } from 'react-native';

export const NAME_INPUT = { autoComplete: 'name', autoCapitalize: 'words' } satisfies TextInputProps;

export const EMAIL_INPUT = {
  autoComplete: 'email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  hint: `${MIN_PASSWORD_LENGTH} characters or more`,
} as const;
