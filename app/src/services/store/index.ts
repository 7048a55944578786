import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import { createSaver } from './saver';
import { sessionChanged, sessionReducer } from './session';
import { tableReducers } from './tables';
import type { RootState, Services } from './types';

export type { AppDispatch, AppThunk, RootState, Services } from './types';

export function createStore(services: Services) {
  const saver = createSaver(services.vault, (saveFailed) => void store.dispatch(sessionChanged({ saveFailed })));
  const persistence: PersistConfig<RootState> = {
    key: 'records',
    storage: saver.storage,
    blacklist: ['session'],
    serialize: false,
    timeout: 0,
  };

  const store = configureStore({
    reducer: persistReducer(persistence, combineReducers({ ...tableReducers, session: sessionReducer })),
    // The state is the user's letters: a browser extension must not be offered it.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, saver } },
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
  saver.attach(store.getState);
  persistStore(store);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
