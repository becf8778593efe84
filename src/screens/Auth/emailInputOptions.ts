import type { InputOptions } from '../../components/form/OutlinedInput';

export const EMAIL_INPUT_OPTIONS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputOptions;
