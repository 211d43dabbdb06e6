import {generatedApi} from './generatedApi';

/**
 * Returns a thunk that requests `GET /me`, for a failure outside the HTTP client. Its outcome tells a revoked token
 * (401), a changed role and an unreachable server apart, and each is handled as for any other request.
 */
export function verifySession() {
  return generatedApi.endpoints.getMe.initiate(undefined, {subscribe: false, forceRefetch: true});
}
