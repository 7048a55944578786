import { signIn } from '../services/account';
import type { Problem } from '../services/api';
import type { SignInMode, SignInValues } from '../utils/account';
import { useAppDispatch } from './useStore';
import { useWords } from './useWords';

type Outcome = { ok: true; recoveryCode?: string } | { ok: false; message: string };

export function useSignIn() {
  const dispatch = useAppDispatch();
  const { common, account } = useWords().words;
  const { errors } = account;

  function messageFor({ kind, code }: Problem, mode: SignInMode) {
    if (code === 'username-taken') return errors.usernameTaken;
    if (code === 'wrong-credentials') return mode === 'recover' ? errors.wrongCode : errors.wrongPassword;
    if (kind === 'busy') return errors.tooManyTries;
    return kind === 'offline' || kind === 'timeout' ? common.offline : common.failed;
  }

  return async (mode: SignInMode, values: SignInValues): Promise<Outcome> => {
    const reply = await dispatch(signIn(mode, values));
    return reply.ok
      ? { ok: true, recoveryCode: reply.value.recoveryCode }
      : { ok: false, message: messageFor(reply.problem, mode) };
  };
}
