import { rightsGuide } from '@notice/core';
import { useEffect, useMemo } from 'react';
import { refreshRights, selectRightsRevisions } from '../services/content';
import { useAppDispatch, useAppSelector, useOnline } from './useStore';
import { useWords } from './useWords';

/** The bundled guide at once, with the maintainer's newer sections when there are any. */
export function useRights() {
  const { core, language } = useWords();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const canKeep = useAppSelector((state) => state.session.vault === 'open');
  const revisions = useAppSelector(selectRightsRevisions)[language];

  useEffect(() => {
    if (online && canKeep) void dispatch(refreshRights(language));
  }, [dispatch, language, online, canKeep]);

  return useMemo(() => rightsGuide(core, revisions), [core, revisions]);
}
