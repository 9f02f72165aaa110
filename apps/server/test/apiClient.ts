import { createParser } from 'eventsource-parser';

/** HTTP client for one bearer token. `request` returns any response; the other methods return the body or throw. */
export function createApiClient(getBaseUrl, token?) {
  const authorizationHeaders = token ? { authorization: `Bearer ${token}` } : {};

  async function request(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(getBaseUrl() + path, {
      method,
      headers: { ...authorizationHeaders, ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const createMethod = (method) => async (path, body?) => {
    const response = await request(method, path, body);
    if (response.status >= 400)
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  };

  /** Collects the messages of an event stream until the server or `close` ends it. */
  async function openStream(path, onMessage?) {
    const controller = new AbortController();
    const response = await fetch(getBaseUrl() + path, {
      headers: authorizationHeaders,
      signal: controller.signal,
    });
    const messages = [];
    const stream = {
      status: response.status,
      isClosed: false,
      close: () => controller.abort(),
      listMessages: (topic) =>
        messages.filter(({ event }) => event === topic).map(({ data }) => JSON.parse(data)),
    };
    const parser = createParser({ onEvent: onMessage ?? ((message) => messages.push(message)) });
    const sink = new WritableStream({ write: (chunk) => parser.feed(chunk) });
    Promise.allSettled([response.body.pipeThrough(new TextDecoderStream()).pipeTo(sink)]).then(
      () => (stream.isClosed = true),
    );
    return stream;
  }

  return {
    token,
    request,
    openStream,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
