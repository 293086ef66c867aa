import type { TextFieldProps } from '../TextField';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** Keyboards and autofill hints of the fields that several forms share. */
export const FIELDS = {
  email: { ...AS_TYPED, label: 'E-mail', inputMode: 'email', autoComplete: 'email' },
  password: {
    ...AS_TYPED,
    label: 'Password',
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    ...AS_TYPED,
    label: 'New password',
    hint: 'At least 8 characters.',
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  mailCode: {
    ...AS_TYPED,
    label: 'Code from the e-mail',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    mono: true,
  },
} as const satisfies Record<string, TextFieldProps>;

/** Makes the keyboard's return key move on to another field. */
export const thenFocus = (focus: () => void) =>
  ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focus }) as const;

export const thenSubmit = (submit: () => void) =>
  ({ enterKeyHint: 'go', onSubmitEditing: submit }) as const;
