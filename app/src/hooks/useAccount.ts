import { selectAccount } from '../services/account';
import { useAppSelector } from './useStore';

export function useAccount() {
  const account = useAppSelector(selectAccount);
  const unconfirmed = useAppSelector((state) => !!state.session.needsSignIn);
  return { account, isPlus: account?.plan === 'plus', needsSignIn: !!account && unconfirmed };
}
