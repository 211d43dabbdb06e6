import {AxiosError} from 'axios';

/** Thrown by a handler to respond with an error. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.body = {code, message, ...(fields && {fields})};
  }
}

export const createTimeoutError = () => new AxiosError('The request timed out', AxiosError.ECONNABORTED);
export const createNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

function matchRoute(routes, method, path) {
  for (const route of routes) {
    const match = route.method === method && path.match(`^${route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    if (match) {
      return {route, params: {...match.groups}};
    }
  }
  return {};
}

const copyAsJson = (value) => (value === undefined ? '' : JSON.parse(JSON.stringify(value)));

/**
 * Returns an axios adapter for `routes`, each `{method, path, status, handle}` with an OpenAPI path template.
 * `handle({params, query, body, token})` returns the response body or throws.
 */
export function createAdapter(routes) {
  // As in OpenAPI, a literal path takes precedence over a template.
  const sortedRoutes = [...routes].sort((a, b) => a.path.includes('{') - b.path.includes('{'));

  return async (config) => {
    const method = config.method.toUpperCase();
    const {route, params} = matchRoute(sortedRoutes, method, config.url);
    try {
      if (!route) {
        throw new ApiError(404, 'not_found', 'This is not available in the demo.');
      }
      const body = await route.handle({
        params,
        query: copyAsJson(config.params ?? {}),
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        token: config.headers.Authorization?.replace('Bearer ', ''),
      });
      return {status: route.status, data: copyAsJson(body), headers: {}, config};
    } catch (error) {
      if (error instanceof ApiError) {
        const response = {status: error.status, data: error.body, headers: {}, config};
        throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
      throw error;
    }
  };
}
