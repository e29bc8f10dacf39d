// Renders the whole app against an in-memory server. Each test gets a new server, and fails on a
// request or response that breaks the OpenAPI contract, on a console error or warning, or on a
// view that a phone cannot render.
import { notifyManager, QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import App from '../../App';
import { startMemoryServer } from '../../dev/memory-server';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { useFeedbackStore } from '../../src/stores/feedbackStore';
import { createMemoryAdapters } from './memoryAdapters';
import { findNativeViolations } from './nativeViolations';

configure({ asyncUtilTimeout: 15000 });
// The cache persister's throttle timer cannot be cancelled, and would keep the worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

export let server;
let consoleMessages;
let pendingRequests;
let socketClosures;
let renderedApp;
let isSocketSubscribed;

beforeEach(async () => {
  // Responses and animations run on real timers, so their updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startMemoryServer(globalThis.nodeNetwork);
  consoleMessages = [];
  pendingRequests = [];
  socketClosures = [];
  renderedApp = null;
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

afterEach(async () => {
  const nativeViolations = findNativeViolations(renderedApp?.toJSON());
  await cleanupAsync();
  await server.closeServer();
  await Promise.allSettled([...pendingRequests, ...socketClosures]);
  expect(server.contractViolations).toEqual([]);
  expect(consoleMessages).toEqual([]);
  expect(nativeViolations).toEqual([]);
});

async function createPhone(role, preferences) {
  const adapters = createMemoryAdapters();
  const { fetch, WebSocket } = adapters.network;
  adapters.network = {
    WebSocket: class extends WebSocket {
      constructor(url) {
        super(url);
        this.once('message', () => (isSocketSubscribed = true));
        socketClosures.push(new Promise((resolve) => this.once('close', resolve)));
      }
    },
    fetch(request) {
      pendingRequests.push(fetch(request));
      return pendingRequests.at(-1);
    },
  };

  const storeJson = (storage, key, value) =>
    storage.setItem(key, JSON.stringify({ version: 1, ...value }));
  await storeJson(adapters.keyValueStorage, 'preferences', {
    serverUrl: server.url,
    language: 'en',
    ...preferences,
  });
  if (role) {
    const { user, company, ...tokens } = server.createSignIn(server.users[role]);
    await storeJson(adapters.tokenStorage, 'session', { serverUrl: server.url, ...tokens });
    await storeJson(adapters.keyValueStorage, 'profile', { user, company });
  }
  return adapters;
}

/** Terminates the app if it is running, and starts it on the phone that `adapters` stand for. */
export async function restartApp(adapters) {
  await cleanupAsync();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  isSocketSubscribed = false;
  renderedApp = render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Waits until every query has rendered its result, including queries that a result starts. */
export function waitForQueries() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  return waitFor(async () => {
    expect(client.isFetching()).toBe(0);
    await act(() => new Promise((resolve) => notifyManager.schedule(resolve)));
    expect(client.isFetching()).toBe(0);
  });
}

/** Waits for the live update subscription, and for the refetch of every query that follows it. */
export async function waitForLiveUpdates() {
  await waitFor(() => expect(isSocketSubscribed).toBe(true));
  await waitForQueries();
}

export async function navigate(routeName, params) {
  await act(async () => navigationRef.navigate(routeName, params));
}

/** Starts the app signed in as `role`, or signed out for null, and returns its adapters. */
export async function renderApp({ role = 'owner', route, params, preferences } = {}) {
  const adapters = await createPhone(role, preferences);
  await restartApp(adapters);
  if (route) await navigate(route, params);
  return adapters;
}

/** Presses the enabled control named `name`: the topmost one if a sheet covers its namesake. */
export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fillField(label, text) {
  const elements = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(elements.at(-1), text));
}

/** Chooses `optionLabel` in the iOS picker of the `Select` named `label`. */
export async function selectOption(label, optionLabel) {
  await pressControl(label, 'combobox');
  const picker = screen.getByTestId('ios_picker');
  const newIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  const nativeEvent = { newIndex, newValue: picker.props.items[newIndex].value };
  await act(async () => fireEvent(picker, 'change', { nativeEvent }));
  fireEvent.press(screen.getByTestId('done_button'));
}
