import { eraseDevice } from '../services/store/lifecycle';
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
    toast((await dispatch(eraseDevice())) ? success : common.failed);
  }

  return {
    /** For someone who cannot get in. An account, if there is one, is left as it is. */
    async eraseDevice(reason?: string) {
      if (await ask(settings.erase, reason, settings.eraseWarning)) await erase(settings.erased);
    },
  };
}
