import type { TextInputProps } from 'react-native';

interface Purpose {
  /** Anything can be typed, so passwords and codes are taken out of it. */
  freeText?: boolean;
  /** Reads left to right in every language. */
  latin?: boolean;
  /** Could be mistaken for a government login, so the field says that it is not one. */
  ownSecret?: boolean;
  input: TextInputProps;
}

const exact: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const secret: TextInputProps = { ...exact, secureTextEntry: true, maxLength: 256 };

/** Everything that the app may ask a person to type. A government login is not here, and must never be. */
export const FIELD_PURPOSES = {
  question: { freeText: true, input: { multiline: true, maxLength: 1000 } },
  label: { freeText: true, input: { maxLength: 200 } },
  note: { freeText: true, input: { multiline: true, maxLength: 4000 } },
  search: { freeText: true, input: { ...exact, inputMode: 'search', maxLength: 200 } },
  'receipt-number': { latin: true, input: { ...exact, autoCapitalize: 'characters', maxLength: 40 } },
  phone: { freeText: true, latin: true, input: { inputMode: 'tel', maxLength: 40 } },
  'date-part': { latin: true, input: { inputMode: 'numeric', maxLength: 4 } },
  'app-username': { latin: true, input: { ...exact, autoComplete: 'username', maxLength: 100 } },
  'app-password': { ownSecret: true, latin: true, input: { ...secret, autoComplete: 'current-password' } },
  'app-new-password': { ownSecret: true, latin: true, input: { ...secret, autoComplete: 'new-password' } },
  'app-recovery-code': { latin: true, input: { ...exact, autoCapitalize: 'characters', maxLength: 60 } },
  'app-pin': { ownSecret: true, latin: true, input: { ...secret, inputMode: 'numeric' } },
} satisfies Record<string, Purpose>;

export type FieldPurpose = keyof typeof FIELD_PURPOSES;

export const describePurpose = (purpose: FieldPurpose): Purpose => FIELD_PURPOSES[purpose];
