import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isServerReachable: true,
    lastResponseAt: null,
    // For each query that currently holds data from the offline cache, when that data was fetched.
    fetchedAtByCacheKey: {},
  },
  reducers: {
    networkChanged(state, {payload: hasNetwork}) {
      state.hasNetwork = hasNetwork;
      state.isServerReachable = true;
    },
    serverResponded(state, {payload: {respondedAt}}) {
      state.isServerReachable = true;
      state.lastResponseAt = respondedAt;
    },
    serverUnreachable(state) {
      state.isServerReachable = false;
    },
    queryRestored(state, {payload: {queryCacheKey, fetchedAt}}) {
      state.fetchedAtByCacheKey[queryCacheKey] = fetchedAt;
    },
    queryRefreshed(state, {payload: {queryCacheKey}}) {
      delete state.fetchedAtByCacheKey[queryCacheKey];
    },
  },
});

export const {networkChanged, serverResponded, serverUnreachable, queryRestored, queryRefreshed} =
  connectionSlice.actions;

export function selectIsOffline({connection}) {
  return !connection.hasNetwork || !connection.isServerReachable;
}

/** While offline, returns the age of the oldest cached data on a mounted screen, or else of the last response. */
export function selectLastUpdatedAt(state) {
  if (!selectIsOffline(state)) {
    return null;
  }
  const {fetchedAtByCacheKey, lastResponseAt} = state.connection;
  const fetchTimes = Object.entries(fetchedAtByCacheKey)
    .filter(([queryCacheKey]) => Object.keys(state.api.subscriptions[queryCacheKey] ?? {}).length > 0)
    .map(([, fetchedAt]) => fetchedAt);
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : lastResponseAt;
}
