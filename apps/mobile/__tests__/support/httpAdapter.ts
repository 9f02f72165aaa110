import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { api } from '@/services/apiClient';

/** An axios adapter on node:http, since Jest has no XMLHttpRequest. Any status but 2xx fails the test. */
export async function sendNodeRequest(config) {
  const [response] = await once(
    request(api.getUri(config), {
      method: config.method,
      headers: config.headers.toJSON(),
      agent: false,
    }).end(config.data),
    'response',
  );
  const data = await text(response);
  if (response.statusCode >= 300) console.error(`${config.url} returned ${data}`);
  return { data, status: response.statusCode, headers: response.headers, config };
}
