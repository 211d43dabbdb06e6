import axios from 'axios';
import {normalizeError} from './errors';

export const REQUEST_TIMEOUT_MS = 15000;

export function createHttpClient({apiUrl, apiAdapter, token}) {
  const authorizationHeaders = token ? {Authorization: `Bearer ${token}`} : {};
  const client = axios.create({
    baseURL: apiUrl,
    adapter: apiAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authorizationHeaders,
    // Django reads a repeated key (`id=1&id=2`), not axios's default `id[]=1`.
    paramsSerializer: {indexes: null},
  });

  return {
    /** Resolves to `{data}` or `{error}` and never rejects. */
    async send({url, method = 'GET', params, body, headers}, signal) {
      // Without this header axios labels React Native's FormData as URL-encoded, which Android refuses to send.
      const multipartHeaders = body instanceof FormData ? {'Content-Type': 'multipart/form-data'} : {};
      try {
        const response = await client.request({
          url,
          method,
          params,
          data: body,
          headers: {...multipartHeaders, ...headers},
          signal,
        });
        return {data: response.data || null};
      } catch (error) {
        return {error: normalizeError(error)};
      }
    },
    getSource: (url, params) => ({uri: client.getUri({url, params}), headers: authorizationHeaders}),
  };
}
