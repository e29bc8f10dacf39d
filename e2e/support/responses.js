/** Replaces the API's responses for one device, to show a screen's loading and error states. */

/** In place of a path, it selects every GET request of the app. */
export const ALL_READS = Symbol('all reads');

function interceptRequests(context, path, handleRoute) {
  if (path !== ALL_READS) return context.route(({ pathname }) => pathname === path, handleRoute);
  return context.route('**', (route, request) => {
    const isRead = request.resourceType() === 'fetch' && request.method() === 'GET';
    return isRead ? handleRoute(route) : route.fallback();
  });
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
