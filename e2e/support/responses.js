/** Replaces the API's responses for one device, to show a screen's loading and error states. */

function matchPath(expectedPath) {
  return ({ pathname }) => pathname === expectedPath;
}

/** Leaves each request for `path` pending. */
export function holdRequests(context, path) {
  return context.route(matchPath(path), () => {});
}

/** Answers each request for `path` with 429. A 5xx response would fail the test. */
export function refuseRequests(context, path) {
  const json = { code: 'rate_limited', message: 'Too many requests.', details: {} };
  return context.route(matchPath(path), (route) => route.fulfill({ status: 429, json }));
}
