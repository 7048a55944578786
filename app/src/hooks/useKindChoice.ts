import { bareFacts, KINDS_BY_AGENCY, withKind, type KindId } from '@notice/core';
import { useRef } from 'react';
import { splitTitle } from '../utils/titles';
import { useAppNavigation } from './useAppNavigation';
import { useNotice, useNoticeActions } from './useNotice';
import { useAddNotice } from './useNotices';
import { useWords } from './useWords';

const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The kinds whose title has every word of `query`, by sender. Titles keep the English name, so that is found too. */
export function useKindGroups(query: string) {
  const { kinds, explanation } = useWords().core;
  const wanted = plain(query).split(/\s+/);
  return KINDS_BY_AGENCY.map((group) => ({
    sender: explanation.senders[group.agency],
    kinds: group.kinds
      .map((id) => ({ id, title: kinds[id].title }))
      .filter(({ title }) => wanted.every((word) => plain(title).includes(word)))
      .map(({ id, title }) => ({ id, ...splitTitle(title) })),
  })).filter((group) => group.kinds.length > 0);
}

/** Corrects the kind of a notice or, without one, makes a notice from the kind alone; then shows its explanation. */
export function useKindChoice(noticeId?: string) {
  const navigation = useAppNavigation();
  const { facts } = useNotice(noticeId ?? '');
  const { editFacts } = useNoticeActions(noticeId ?? '');
  const addNotice = useAddNotice();
  const saving = useRef(false);

  async function choose(kind: KindId) {
    if (saving.current) return;
    saving.current = true;
    const chosen = withKind(facts ?? bareFacts(kind), kind);
    const id = noticeId ? (await editFacts(chosen)) && noticeId : await addNotice({ facts: chosen });
    saving.current = false;
    if (id)
      navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Explanation', params: { noticeId: id } }] });
  }

  return { current: facts?.kind, choose };
}
