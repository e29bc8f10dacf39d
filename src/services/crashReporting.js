import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import pick from 'lodash/pick';

// Allow-lists: a field that is not named here is never sent. Error messages and URLs are absent,
// because they can quote a customer's data, search text or a token.
const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
  'contexts.os.name',
  'contexts.os.version',
  'contexts.device.manufacturer',
  'contexts.device.model',
];
const EXCEPTION_FIELDS = ['type', 'mechanism.type', 'mechanism.handled'];
const FRAME_FIELDS = [
  'filename',
  'abs_path',
  'module',
  'function',
  'lineno',
  'colno',
  'in_app',
  'platform',
];
const BREADCRUMB_FIELDS = ['category', 'type', 'level', 'timestamp'];
const REQUEST_FIELDS = ['method', 'status_code'];
const DATA_FIELDS_BY_CATEGORY = new Map([
  ['navigation', ['to']],
  ['fetch', REQUEST_FIELDS],
  ['xhr', REQUEST_FIELDS],
]);

function sanitizeBreadcrumb(breadcrumb) {
  const dataFields = DATA_FIELDS_BY_CATEGORY.get(breadcrumb.category);
  if (!dataFields) {
    return null;
  }
  return { ...pick(breadcrumb, BREADCRUMB_FIELDS), data: pick(breadcrumb.data, dataFields) };
}

function sanitizeException(exception) {
  const frames = exception.stacktrace?.frames?.map((frame) => pick(frame, FRAME_FIELDS));
  return { ...pick(exception, EXCEPTION_FIELDS), stacktrace: frames && { frames } };
}

function sanitizeEvent(event) {
  if (!event.exception?.values) {
    return null;
  }
  return {
    ...pick(event, EVENT_FIELDS),
    exception: { values: event.exception.values.map(sanitizeException) },
    breadcrumbs: event.breadcrumbs?.map(sanitizeBreadcrumb).filter(Boolean),
  };
}

/** Starts reporting errors and breadcrumbs. Does nothing in a build without `SENTRY_DSN`. */
export function startCrashReporting() {
  const dsn = Constants.expoConfig.extra?.sentryDsn;
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // A native crash bypasses `beforeSend`, so the iOS SDK must not record URLs or screen titles.
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    beforeBreadcrumb: sanitizeBreadcrumb,
    beforeSend: sanitizeEvent,
  });
}

/** Reports an `error` that the app caught, such as one from an error boundary. */
export function reportError(error) {
  Sentry.captureException(error);
}

/** Records the opened route by `routeName`. Route parameters are never recorded. */
export function recordNavigation(routeName) {
  Sentry.addBreadcrumb({ category: 'navigation', type: 'navigation', data: { to: routeName } });
}
