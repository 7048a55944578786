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
  const [filters, setFilters] = useState<DirectoryFilters>({});
  // Each new request object loads again.
  const [request, setRequest] = useState({ state: lastState });
  const { state } = request;

  const refresh = useCallback(
    async () => (request.state && online ? dispatch(refreshDirectory(request.state)) : false),
    [dispatch, request, online],
  );
  const { value: refreshed } = useLoaded(refresh);
  const list = state && lists[state];

  return {
    filters: { ...filters, state },
    filter: (change: DirectoryFilters) =>
      change.state ? setRequest({ state: change.state }) : setFilters({ ...filters, ...change }),
    entries: list && filterAttorneys(list.attorneys, filters),
    savedOn: list?.savedOn,
    unreachable: !!state && refreshed === false,
    retry: () => setRequest({ state }),
  };
}
