import axios from 'axios';
import {normalizeError} from './errors';

export const REQUEST_TIMEOUT_MS = 15000;
// Long enough for a 20 MB patient list on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 180000;

export function createHttpClient({apiUrl, apiAdapter, token}) {
  const authorizationHeaders = token ? {Authorization: `Bearer ${token}`} : {};
  const client = axios.create({
    baseURL: apiUrl,
    adapter: apiAdapter,
    headers: authorizationHeaders,
    // Django reads a repeated key (`id=1&id=2`), not axios's default `id[]=1`.
    paramsSerializer: {indexes: null},
  });

  return {
    /** Resolves to `{data}` or `{error}` and never rejects. */
    async send({url, method = 'GET', params, body, headers}, signal) {
      const isUpload = body instanceof FormData;
      // Without this header axios labels React Native's FormData as URL-encoded, which Android refuses to send.
      const multipartHeaders = isUpload ? {'Content-Type': 'multipart/form-data'} : {};
      try {
        const response = await client.request({
          url,
          method,
          params,
          data: body,
          headers: {...multipartHeaders, ...headers},
          timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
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
