import { setAdapters } from '../../src/services/adapters';
import { sendPublicRequest } from '../../src/services/api/client';

function requestHealth(fetch, options) {
  setAdapters({ network: { fetch } });
  return sendPublicRequest('GET', '/health', { ...options, baseUrl: 'http://127.0.0.1' });
}

afterEach(() => jest.useRealTimers());

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers({ now: 0 });
  const waitForAbort = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  const outcome = requestHealth(waitForAbort).catch(({ code }) => ({
    code,
    elapsedMs: Date.now(),
  }));
  await jest.runAllTimersAsync();

  expect(await outcome).toEqual({ code: 'server_unreachable', elapsedMs: 15000 });
});

test.each([200, 403, 502])(
  'an HTML page with status %i counts as no connection',
  async (status) => {
    const request = requestHealth(async () => new Response('<html>Hotel Wi-Fi</html>', { status }));

    await expect(request).rejects.toMatchObject({ code: 'server_unreachable' });
  },
);

test('status 200 without a body counts as no connection', async () => {
  const request = requestHealth(async () => new Response(''));

  await expect(request).rejects.toMatchObject({ code: 'server_unreachable' });
});

test('an HTML page is not returned as a downloaded file', async () => {
  const page = new Response('<html></html>', { headers: { 'Content-Type': 'text/html' } });

  const request = requestHealth(async () => page, { parseAs: 'arrayBuffer' });

  await expect(request).rejects.toMatchObject({ code: 'server_unreachable' });
});
