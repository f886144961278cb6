/** A JSON client whose methods resolve with `{ status, headers, body }` for every status. */
export function createApiClient(baseUrl, token = undefined, fetchResponse = fetch) {
  async function sendRequest(method, path, body = undefined, headers = {}) {
    const response = await fetchResponse(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body = undefined, headers = {}) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
