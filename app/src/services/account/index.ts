import { Platform } from 'react-native';
import type { SignInMode, SignInValues } from '../../utils/account';
import { ONLY } from '../../utils/records';
import { call, type Result } from '../api';
import { writeRecords } from '../store/records';
import { sessionChanged } from '../store/session';
import type { AppThunk } from '../store/types';
import { claimRecords, removeSynced } from '../sync/owners';
import { syncRequested } from './background';
import { changingAccount, saveAccount, saveToken, selectAccount } from './state';
import { tokenStore } from './tokenStore';

export { startAccount, syncRequested } from './background';
export { selectAccount } from './state';

/** A browser may be a library's or a friend's. */
export const SIGN_OUT_CLEARS = Platform.OS === 'web';

function authenticate(mode: SignInMode, { username, password, recoveryCode = '' }: SignInValues) {
  const body = { username, password };
  if (mode === 'signUp') return call((api) => api.POST('/auth/signup', { body }));
  if (mode === 'signIn') return call((api) => api.POST('/auth/login', { body }));
  return call((api) => api.POST('/auth/recover', { body: { ...body, recoveryCode } }));
}

/** What was made while an account was signed in is that account's, whoever signs in next. */
const leave =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(claimRecords(userId));
    if (SIGN_OUT_CLEARS) await dispatch(removeSynced(userId));
  };

const dropSession: AppThunk<Promise<void>> = async (dispatch) => {
  await tokenStore.clear().catch(() => undefined);
  dispatch(sessionChanged({ needsSignIn: false, sync: undefined }));
  await dispatch(writeRecords({ drop: [{ kind: 'account', id: ONLY }] }));
};

export const signIn =
  (mode: SignInMode, values: SignInValues): AppThunk<Promise<Result<{ recoveryCode?: string }>>> =>
  async (dispatch, getState) => {
    const reply = await authenticate(mode, values);
    if (!reply.ok) return reply;
    const { account, token } = reply.value;
    await dispatch(
      changingAccount(async () => {
        const before = selectAccount(getState());
        if (before && before.userId !== account.id) await dispatch(leave(before.userId));
        // If the keychain fails, the banner asks for another sign-in; the recovery code must still be shown.
        await saveToken(account.id, token).catch(() => undefined);
        await dispatch(saveAccount(account));
        dispatch(sessionChanged({ needsSignIn: false }));
      }),
    );
    dispatch(syncRequested());
    return reply;
  };

/** Works offline too; the server's session then ends by itself. */
export const signOut = (): AppThunk<Promise<void>> => (dispatch, getState) =>
  dispatch(
    changingAccount(async () => {
      const account = selectAccount(getState());
      if (!account) return;
      await dispatch(leave(account.userId));
      await call((api) => api.POST('/auth/logout'));
      await dispatch(dropSession);
    }),
  );

/** Drops the token, and tells no server. */
export const forgetSession = (): AppThunk<Promise<void>> => (dispatch) =>
  dispatch(changingAccount(() => dispatch(dropSession)));

/** The remote half of "delete all data". It is `deleted` only once the server has said so. */
export const deleteAccount = (): AppThunk<Promise<'no-account' | 'deleted' | 'failed'>> => (dispatch, getState) =>
  dispatch(
    changingAccount(async () => {
      if (!selectAccount(getState())) return 'no-account';
      const reply = await call((api) => api.DELETE('/me'));
      if (!reply.ok) {
        dispatch(syncRequested());
        return 'failed';
      }
      await dispatch(dropSession);
      return 'deleted';
    }),
  );
