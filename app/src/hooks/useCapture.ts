import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { getDraft } from '../services/capture/draft';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';
import { useDraft } from './useDraft';
import { useNoticeActions, useNoticePages } from './useNotice';
import { useAddNotice } from './useNotices';
import { useWords } from './useWords';

/** Saves the draft as a new notice, or as the new pages of `noticeId`. Leaving before that needs a yes. */
export function useCapture(noticeId?: string) {
  const navigation = useAppNavigation();
  const { common } = useWords().words;
  const confirm = useConfirm();
  const { pages, changed, reset } = useDraft();
  const addNotice = useAddNotice();
  const { replacePages } = useNoticeActions(noticeId ?? '');
  const saved = useNoticePages(noticeId);
  const [saving, setSaving] = useState(false);
  const submitted = useRef(false);

  useEffect(() => {
    if (!getDraft().changed && noticeId) reset(saved.value);
  }, [noticeId, saved.value, reset]);

  usePreventRemove(changed && pages.length > 0, async ({ data }) => {
    const question = { title: common.discard.title, confirmLabel: common.discard.confirm, destructive: true };
    if (!submitted.current && !(await confirm(question))) return;
    navigation.dispatch(data.action);
    reset();
  });
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => event.defaultPrevented || reset()),
    [navigation, reset],
  );

  async function submit() {
    setSaving(true);
    const id = noticeId ? (await replacePages(pages)) && noticeId : await addNotice({ pages });
    setSaving(false);
    if (!id) return;
    submitted.current = true;
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Processing', params: { noticeId: id } }] });
  }

  return { submit, saving };
}
