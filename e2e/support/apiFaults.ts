import { SERVER_TIME_HEADER } from '@headgate/domain';

/** A `page.route` handler that responds as the server does after an unexpected exception. */
export function respondWithServerError(route) {
  return route.fulfill({
    status: 500,
    json: { code: 'INTERNAL_ERROR', message: 'internal error' },
    headers: {
      [SERVER_TIME_HEADER]: String(Date.now()),
      'access-control-expose-headers': SERVER_TIME_HEADER,
    },
  });
}

/** Leaves the requests that match `urlPattern` without a response, until they are failed or released. */
export async function holdRequests(page, urlPattern) {
  const heldRoutes = [];
  let handleRoute = (route) => void heldRoutes.push(route);
  await page.route(urlPattern, (route) => handleRoute(route));

  async function setHandler(handler) {
    handleRoute = handler;
    await Promise.all(heldRoutes.splice(0).map(handler));
  }

  return {
    fail: () => setHandler(respondWithServerError),
    release: () => setHandler((route) => route.fallback()),
  };
}
