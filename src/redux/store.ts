import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';

import { connectionSlice } from './connectionSlice';
import { filtersSlice } from './filtersSlice';
import { addPushListeners } from './notifications/pushRegistration';
import { addPersistenceListeners } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { addSessionListeners } from './sessionListeners';
import { sessionSlice } from './sessionSlice';
import { baseApi } from '../api/baseApi';
import type { AppServices } from '../services/AppServices';

const rootReducer = combineSlices(
  baseApi,
  connectionSlice,
  filtersSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;

function createStore(services: AppServices): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppServices>({
    extra: services,
  });
  addSessionListeners(listeners.startListening);
  addPersistenceListeners(listeners.startListening);
  addPushListeners(listeners.startListening);
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole state, including large report results.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}

/** Returns the single store of `services`, so that all code shares one set of session tokens. */
export const getStore = memoize(createStore);
