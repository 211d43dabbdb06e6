import {isFulfilled, isRejectedWithValue} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {baseApi} from '../baseApi';
import {queryRefreshed, queryRestored} from '../connectionSlice';
import {isPersistable, isVolatile} from './cachePolicy';

const OWNER_ENDPOINT = 'getMe';
const REFUSAL_STATUSES = [403, 404];

// Encryption runs on the JavaScript thread, so a long list is not encrypted again for each page that it loads.
const MAX_PERSISTED_PAGE_COUNT = 3;

const selectQuery = (state, queryCacheKey) => state.api.queries[queryCacheKey];
const selectTagTypes = (state, queryCacheKey) => (state.api.provided.keys[queryCacheKey] ?? []).map(({type}) => type);

function clearQueryData({endpointName, originalArgs}) {
  return baseApi.util.patchQueryData(endpointName, originalArgs, [{op: 'replace', path: [], value: undefined}]);
}

// Structural sharing keeps the reference of a response, or a page, that equals the previous one.
function buildRecord(data, previousData) {
  const fetchedAt = Date.now();
  if (!data?.pageParams) {
    return {data, fetchedAt, isUnchanged: data === previousData};
  }
  const truncate = (items) => items?.slice(0, MAX_PERSISTED_PAGE_COUNT);
  return {
    data: {pages: truncate(data.pages), pageParams: truncate(data.pageParams)},
    fetchedAt,
    isUnchanged: shallowEqual(truncate(data.pages), truncate(previousData?.pages)),
  };
}

/** Fills a query that has no data from the cache, while its request is in flight. */
export async function restoreQuery({queryCacheKey, dispatch, getState, extra}) {
  const isAwaitingData = () => {
    const query = selectQuery(getState(), queryCacheKey);
    return query?.status === 'pending' && query.data === undefined;
  };
  const record = isAwaitingData() ? await extra.cache.read(queryCacheKey) : null;
  if (record && isAwaitingData()) {
    const {endpointName, originalArgs} = selectQuery(getState(), queryCacheKey);
    dispatch(
      baseApi.util.upsertQueryEntries([{endpointName, arg: originalArgs, value: record.data}], {
        keepRequestState: true,
      }),
    );
    dispatch(queryRestored({queryCacheKey, fetchedAt: record.fetchedAt}));
  }
}

/** Persists each query's response, and drops the data that the server has refused or that may not be shown stale. */
export function createCacheMiddleware(cache) {
  return ({dispatch, getState}) =>
    (next) =>
    (action) => {
      const {queryCacheKey, endpointName} = action.meta?.arg ?? {};
      const previousData = selectQuery(getState(), queryCacheKey)?.data;
      const result = next(action);
      const query = selectQuery(getState(), queryCacheKey);
      if (!query || endpointName === OWNER_ENDPOINT) {
        return result;
      }

      const tagTypes = selectTagTypes(getState(), queryCacheKey);
      if (isFulfilled(action)) {
        dispatch(queryRefreshed({queryCacheKey}));
        if (isPersistable(tagTypes, query.originalArgs)) {
          cache.write(queryCacheKey, buildRecord(query.data, previousData));
        }
      } else if (
        isRejectedWithValue(action) &&
        (REFUSAL_STATUSES.includes(action.payload.status) || isVolatile(tagTypes))
      ) {
        cache.remove(queryCacheKey);
        dispatch(clearQueryData(query));
      }
      return result;
    };
}

/** Returns a thunk that resolves to the stored responses of `endpointName`, the most recently fetched first. */
export function readStoredResponses(endpointName) {
  return async (dispatch, getState, {cache}) => {
    const records = await cache.readByPrefix(`${endpointName}(`);
    return (records ?? []).map(({data}) => data).reverse();
  };
}

/** Returns a thunk that removes, from memory and storage, every response that mentions one of `patientIds`. */
export function evictPatients(patientIds) {
  const mentionsPatient = (queryCacheKey, data) => {
    const text = queryCacheKey + JSON.stringify(data);
    return patientIds.some((patientId) => text.includes(patientId));
  };

  return async (dispatch, getState, {cache}) => {
    const removal = cache.removeMatching(mentionsPatient);
    for (const [queryCacheKey, query] of Object.entries(getState().api.queries)) {
      if (query.endpointName !== OWNER_ENDPOINT && mentionsPatient(queryCacheKey, query.data)) {
        dispatch(clearQueryData(query));
        dispatch(baseApi.util.invalidateTags(selectTagTypes(getState(), queryCacheKey)));
      }
    }
    await removal;
  };
}
