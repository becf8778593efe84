import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { serverApi } from '../api/serverApi';
import { authSlice } from './authSlice';
import { connectionSlice } from './connectionSlice';
import { dataReducer } from './dataReducer';
import { preferencesSlice } from './preferencesSlice';
import type { StoreDependencies, ThunkContext } from './types';

export function createAppStore(dependencies: StoreDependencies) {
  const extraArgument: ThunkContext = {
    ...dependencies,
    runtime: { storage: null, mutex: new Mutex(), waitingSync: null },
  };
  return configureStore({
    reducer: {
      auth: authSlice.reducer,
      connection: connectionSlice.reducer,
      data: dataReducer,
      preferences: preferencesSlice.reducer,
      [serverApi.reducerPath]: serverApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      // RecordStore is an immutable class with lazy indexes, which both checks would reject.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(serverApi.middleware),
    devTools: false,
  });
}
