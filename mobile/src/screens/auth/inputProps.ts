import type { TextInputProps } from 'react-native';

export type AddressKind = 'email' | 'phone';

/** The keyboard and autofill hints of each account field. */
export const INPUT_PROPS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} satisfies Record<AddressKind | 'name', TextInputProps>;
