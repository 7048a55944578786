import { PDF } from '../utils/pageFiles';
import { sampleLetter } from '../utils/sampleLetter';
import { useAppNavigation } from './useAppNavigation';
import { useDraft } from './useDraft';
import { useAddNotice } from './useNotices';
import { useToday } from './useStore';

/** The ways from Home to a new notice. */
export function useNewNotice() {
  const navigation = useAppNavigation();
  const { reset, addPages, uploadSources } = useDraft();
  const addNotice = useAddNotice();
  const today = useToday();

  function start(source?: (typeof uploadSources)[number]) {
    reset();
    navigation.navigate('Capture');
    if (source) void addPages(source);
  }

  async function trySample() {
    const noticeId = await addNotice({ pages: [{ bytes: sampleLetter(today), mime: PDF }], sample: true });
    if (noticeId) navigation.navigate('Processing', { noticeId });
  }

  return {
    scan: () => start('camera'),
    upload: () => start(uploadSources.length === 1 ? uploadSources[0] : undefined),
    trySample,
  };
}
