/** Replaces the API's responses for one device, to show a screen's loading and error states. */

/** In place of a path, it selects every API request. */
export const ALL_PATHS = Symbol('all paths');

function interceptRequests(context, path, handleRoute) {
  if (path !== ALL_PATHS) return context.route(({ pathname }) => pathname === path, handleRoute);
  // NetInfo polls the root path to detect connectivity.
  return context.route(
    ({ pathname }) => pathname !== '/',
    (route, request) =>
      request.resourceType() === 'fetch' ? handleRoute(route) : route.fallback(),
  );
}

/** Leaves each request for `path` pending. */
export function holdRequests(context, path) {
  return interceptRequests(context, path, () => {});
}

/** Answers each request for `path` with 429. A 5xx response would fail the test. */
export function refuseRequests(context, path) {
  const json = { code: 'rate_limited', message: 'Too many requests.', details: {} };
  return interceptRequests(context, path, (route) => route.fulfill({ status: 429, json }));
}

/** Lets the next request for `path` reach the API, and drops its response. */
export function dropNextResponse(page, path) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  return page.route(({ pathname }) => pathname === path, dropResponse, { times: 1 });
}
