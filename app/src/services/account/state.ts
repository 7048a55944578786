import type { Account } from '../../utils/account';
import { ONLY } from '../../utils/records';
import { saveSingle } from '../store/records';
import type { AppThunk, RootState } from '../store/types';
import { tokenStore } from './tokenStore';

export const selectAccount = (state: RootState) => state.account[ONLY];

type ServerAccount = Omit<Account, 'id' | 'userId'> & { id: string };

export const saveAccount = ({ id, ...rest }: ServerAccount) => saveSingle('account', { ...rest, userId: id });

// A token is kept with its account's id and is used for no other: a keychain outlives the app's data, and another tab
// may have signed in since this one last looked.
export const saveToken = (userId: string, token: string) => tokenStore.write(`${userId} ${token}`);

export async function tokenOf(account?: Account) {
  const saved = account && (await tokenStore.read().catch(() => undefined));
  const [userId, token] = saved?.split(' ') ?? [];
  return userId === account?.userId ? token : undefined;
}

let background: AbortController | undefined;

/** Runs a sync. The account cannot change under it, in any tab. */
export const inBackground =
  <Value>(job: (signal: AbortSignal) => Promise<Value>): AppThunk<Promise<Value>> =>
  (_, __, { vault }) => {
    const { signal } = (background = new AbortController());
    return vault.exclusively('account', () => job(signal));
  };

/** Stops the sync that is under way, since the user is waiting, and then changes the account. */
export const changingAccount =
  <Value>(job: () => Promise<Value>): AppThunk<Promise<Value>> =>
  (_, __, { vault }) => {
    background?.abort();
    return vault.exclusively('account', job);
  };
