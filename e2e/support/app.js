/** Opens the preview in a browser context, and observes it. */
import { expect } from '@playwright/test';

import { startApiProxy } from './connection';

// Chromium logs each refused or failed request. The app handles those, and tests provoke them.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource: (net::|.* status of 4)|WebSocket connection to)/;
const STABILITY_POLL_INTERVAL_MS = 250;

const pendingRequestsByPage = new WeakMap();

function recordBrowserErrors(context, { serverUrl, browserErrors }) {
  const { host } = new URL(serverUrl);
  context.on('weberror', (webError) =>
    browserErrors.push(webError.error().stack || webError.error().message),
  );
  context.on('console', (message) => {
    const description = `${message.text()} (${message.location().url})`;
    const isApiNetworkLog = NETWORK_LOG_PATTERN.test(description) && description.includes(host);
    if (message.type() === 'error' && !isApiNetworkLog) {
      browserErrors.push(description);
    }
  });
}

function trackPendingRequests(page) {
  const requests = new Set();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  // A reload abandons the previous document's requests without an event.
  page.on('domcontentloaded', () => requests.clear());
  pendingRequestsByPage.set(page, requests);
}

function buildStoredValues({ serverUrl, signIn, preferences }) {
  const values = {
    preferences: { version: 1, theme: 'system', language: 'system', serverUrl, ...preferences },
  };
  if (signIn) {
    const { accessToken, refreshToken, user, company } = signIn;
    values.session = { version: 1, serverUrl, accessToken, refreshToken };
    values.profile = { version: 1, user, company };
  }
  return values;
}

/** Runs in the page. Writes `values` on the first load only, so a reload keeps the app's own. */
function initializeLocalStorage({ origin, values }) {
  if (location.origin === origin && !localStorage.getItem('preferences')) {
    Object.entries(values).forEach(([key, value]) =>
      localStorage.setItem(key, JSON.stringify(value)),
    );
  }
}

/** Loads the app in `context`, signed out if `signIn` is null, and resolves to its page. */
export async function loadApp(context, { stack, signIn, preferences, browserErrors }) {
  const serverUrl = await startApiProxy(context, stack.apiUrl);
  recordBrowserErrors(context, { serverUrl, browserErrors });
  await context.addInitScript(initializeLocalStorage, {
    origin: stack.previewUrl,
    values: buildStoredValues({ serverUrl, signIn, preferences }),
  });
  // expo-camera would load its barcode decoder from a CDN.
  await context.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: require.resolve('zxing-wasm/reader/zxing_reader.wasm') }),
  );

  const page = await context.newPage();
  trackPendingRequests(page);
  await page.goto(stack.previewUrl);
  return page;
}

/** Opens the route `routeName` directly, with the arguments of React Navigation's `navigate`. */
export async function navigate(page, routeName, params) {
  await page.waitForFunction(() => globalThis.navigationRef?.isReady());
  // A production build ignores an unknown route without an error.
  const routeNames = await page.evaluate(() => globalThis.navigationRef.getRootState().routeNames);
  expect(routeNames, 'Routes of the root stack for this role').toContain(routeName);
  await page.evaluate((route) => globalThis.navigationRef.navigate(route.routeName, route.params), {
    routeName,
    params,
  });
}

/**
 * Waits until no request is pending and the DOM is the same in two consecutive polls.
 * With `isLoading`, requests and animations may continue, and only the text must be stable.
 */
export async function waitForStableScreen(page, { isLoading = false } = {}) {
  let previousContent;
  async function checkStability() {
    const content = await page.evaluate(
      (property) => document.body.innerText && document.body[property],
      isLoading ? 'innerText' : 'innerHTML',
    );
    const isUnchanged = content !== '' && content === previousContent;
    previousContent = content;
    const pendingRequests = isLoading ? [] : [...pendingRequestsByPage.get(page)];
    return { isUnchanged, pendingUrls: pendingRequests.map((request) => request.url()) };
  }
  await expect
    .poll(checkStability, {
      message: 'The screen is stable',
      intervals: [STABILITY_POLL_INTERVAL_MS],
    })
    .toEqual({ isUnchanged: true, pendingUrls: [] });
}

/** Waits until the device's persistent storage holds `text`. */
export async function waitForStoredText(page, text) {
  await page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
    text,
  );
}
