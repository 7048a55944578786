import { filterAttorneys, type Language, type State } from '@notice/core';
import { useCallback, useState } from 'react';
import { refreshDirectory, selectDirectory } from '../services/directory';
import { useLoaded } from './useLoaded';
import { useAppDispatch, useAppSelector, useOnline } from './useStore';

export interface DirectoryFilters {
  state?: State;
  language?: Language;
  lowCost?: boolean;
}

/** Shows the saved list at once, and refreshes it when it can. */
export function useDirectory() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { lastState, lists } = useAppSelector(selectDirectory);
  const [filters, setFilters] = useState<DirectoryFilters>({ state: lastState });
  const [tries, setTries] = useState(0);
  const { state } = filters;

  const refresh = useCallback(
    async () => (state && online ? dispatch(refreshDirectory(state)) : false),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- another try must load again
    [dispatch, state, online, tries],
  );
  const { value: refreshed } = useLoaded(refresh);
  const list = state && lists[state];

  return {
    filters,
    filter: (change: DirectoryFilters) => setFilters({ ...filters, ...change }),
    entries: list && filterAttorneys(list.attorneys, filters),
    savedOn: list?.savedOn,
    unreachable: !!state && refreshed === false,
    retry: () => setTries(tries + 1),
  };
}
