import {serverResponded, serverUnreachable} from './connectionSlice';
import {createOfflineError, isConnectionError} from './errors';

/** Sends one request and records what its outcome says about the connection and the session. */
export async function sendRequest(request, {dispatch, getState, signal, extra}) {
  if (!getState().connection.hasNetwork) {
    return {error: createOfflineError()};
  }
  const result = await extra.httpClient.send(request, signal);
  if (signal?.aborted) {
    return result;
  }
  dispatch(isConnectionError(result.error) ? serverUnreachable() : serverResponded({respondedAt: Date.now()}));
  if (result.error?.status === 401) {
    extra.onUnauthorized();
  }
  return result;
}

export async function baseQuery(request, api) {
  const restoration = api.type === 'query' ? api.extra.restoreQuery(api) : null;
  const result = await sendRequest(request, api);
  if (result.error) {
    // Otherwise the error state would render for a frame before the cached data replaces it.
    await restoration;
  }
  return result;
}
