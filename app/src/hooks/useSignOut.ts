import { SIGN_OUT_CLEARS, signOut } from '../services/account';
import { useAccount } from './useAccount';
import { useConfirm } from './useConfirm';
import { useAppDispatch } from './useStore';
import { useSyncStatus } from './useSyncStatus';
import { useWords } from './useWords';

/** Says what will stay on the device, asks, and signs out. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { signOut: words, plan } = useWords().words.account;
  const { account, isPlus } = useAccount();
  const { status } = useSyncStatus();

  return async () => {
    const synced = SIGN_OUT_CLEARS ? words.web : words.phone;
    const sentences = [
      account?.planExpiresAt ? synced : plan.free,
      ...(isPlus && status !== 'done' ? [words.unsent] : []),
    ];
    const question = { title: words.action, message: sentences.join('\n\n'), confirmLabel: words.action };
    if (await confirm(question)) await dispatch(signOut());
  };
}
