import { deleteAccount, forgetSession } from '../services/account';
import { resetDraft } from '../services/capture/draft';
import { sweepHandedFiles } from '../services/handover';
import { eraseDevice } from '../services/store/lifecycle';
import { useAccount } from './useAccount';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';
import { useWords } from './useWords';

export function useErase() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { account } = useAccount();
  const { common, device } = useWords().words;
  const { settings } = device;

  const ask = (confirmLabel: string, ...sentences: (string | undefined)[]) =>
    confirm({
      title: settings.eraseQuestion,
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel,
      destructive: true,
    });

  async function erase(success: string) {
    navigation.reset({ routes: [{ name: 'Home' }] });
    resetDraft();
    sweepHandedFiles();
    // A keychain that fails must not stand between someone and erasing their letters.
    await dispatch(forgetSession()).catch(() => undefined);
    toast((await dispatch(eraseDevice())) ? success : common.failed);
  }

  return {
    /** For someone who cannot get in. An account, if there is one, is left as it is. */
    async eraseDevice(reason?: string) {
      if (await ask(settings.erase, reason, settings.eraseWarning)) await erase(settings.erased);
    },

    /** The account is said to be gone only once the server has confirmed it. Erasing the device needs no network. */
    async eraseEverything() {
      if (!(await ask(settings.erase, settings.eraseWarning, account && settings.eraseAccount))) return;
      const remote = await dispatch(deleteAccount());
      if (remote === 'failed' && !(await ask(settings.eraseHere, settings.accountRemains))) return;
      await erase(remote === 'deleted' ? settings.erasedEverywhere : settings.erased);
    },
  };
}
