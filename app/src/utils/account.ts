import type { RecordOf } from './records';

export type Account = RecordOf<'account'>;

export type SignInMode = 'signIn' | 'signUp' | 'recover';

export interface SignInValues {
  username: string;
  password: string;
  recoveryCode?: string;
}

/** Whether the server may hold anything of this account's: it has Plus, or once had. */
export const usesSync = (account?: Account) => !!account?.planExpiresAt;
