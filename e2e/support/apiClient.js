const {API_URL} = require('./environment');

/**
 * Returns a client that calls the API with `token`, or signed out without one.
 * `send` resolves to `{status, body}`. The other methods resolve to the body and reject on an error status.
 */
function createApiClient(token) {
  async function send(method, path, body) {
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('Content-Type')?.includes('json');
    return {status: response.status, body: isJson ? JSON.parse(text) : text};
  }

  async function sendOrThrow(method, path, body) {
    const response = await send(method, path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  return {
    send,
    get: (path, query) => sendOrThrow('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendOrThrow('POST', path, body),
    put: (path, body) => sendOrThrow('PUT', path, body),
    patch: (path, body) => sendOrThrow('PATCH', path, body),
    delete: (path, body) => sendOrThrow('DELETE', path, body),
  };
}

module.exports = {createApiClient};
