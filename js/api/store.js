import {configureStore} from '@reduxjs/toolkit';
import {createCacheMiddleware, restoreQuery} from './cache/querySynchronization';
import {connectionSlice} from './connectionSlice';
import {api} from './endpointDefinitions';

export function createStore({httpClient, cache, onUnauthorized}) {
  return configureStore({
    reducer: {[api.reducerPath]: api.reducer, connection: connectionSlice.reducer},
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument: {httpClient, cache, restoreQuery, onUnauthorized}},
        // Both checks traverse every cached response on each action, and no reducer here handles other input.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createCacheMiddleware(cache)),
    devTools: false,
  });
}
