import { HTTP_STATUS_BY_CODE, VaktaError } from '@vakta/core';

/** Builds a handler result with a status other than 200. */
export function createResponse(status, body = undefined) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

/** Returns the path parameters if `route`, such as `GET /systems/:systemId`, matches. */
function matchRoute(route, requestLine) {
  if (route === '*') return {};
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
  return match && { ...match.groups };
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Routes `fetch` calls to handlers. The newest matching handler runs first. */
export function createRouter() {
  let routes = [];
  const requests = [];

  async function dispatchRequest(request, candidates) {
    const index = candidates.findIndex(({ route }) => matchRoute(route, request.line));
    if (index < 0) throw new VaktaError('not_found', `no route matches ${request.line}`);
    const { route, handleRequest } = candidates[index];
    return handleRequest({ ...request, params: matchRoute(route, request.line) }, () =>
      dispatchRequest(request, candidates.slice(index + 1)),
    );
  }

  async function getResponse(request) {
    try {
      const result = await dispatchRequest(request, routes);
      if (result instanceof Response) return result;
      return createResponse(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (!(error instanceof VaktaError)) throw error;
      return createResponse(HTTP_STATUS_BY_CODE[error.code], error.toResponse());
    }
  }

  /** `handleRequest(request, callNextHandler)` returns the body. Returns the route's remover. */
  function addRoute(route, handleRequest) {
    const entry = { route, handleRequest };
    routes = [entry, ...routes];
    return () => {
      routes = routes.filter((other) => other !== entry);
    };
  }

  return {
    addRoute,
    failRequests: (route, code, details = undefined) =>
      addRoute(route, () => Promise.reject(new VaktaError(code, `forced ${code}`, details))),
    dropRequests: (route = '*') =>
      addRoute(route, () => Promise.reject(new TypeError('Network request failed'))),
    delayRequests: (route, delayMs) =>
      addRoute(route, async (_request, callNextHandler) => {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        return callNextHandler();
      }),
    getRequests: (route = '*') => requests.filter(({ line }) => matchRoute(route, line)),

    async fetch(input, init = undefined) {
      const source = init || typeof input === 'string' ? new Request(input, init) : input;
      const url = new URL(source.url);
      const text = await source.text();
      const request = {
        line: `${source.method} ${url.pathname.replace(/^\/api\/v1/, '')}`,
        query: Object.fromEntries(url.searchParams),
        headers: source.headers,
        body: text ? JSON.parse(text) : undefined,
      };
      requests.push(request);
      return Promise.race([getResponse(request), rejectOnAbort(source.signal)]);
    },
  };
}
