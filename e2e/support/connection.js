/** Gives each app its own TCP proxy to the API, so that a test can take one device offline. */
import net from 'node:net';
import { pipeline } from 'node:stream';

import { buildLoopbackUrl, listenOnFreePort } from './ports';

const proxiesByContext = new WeakMap();

/** Starts the proxy of the browser `context`, and resolves to the URL that the app must use. */
export async function startApiProxy(context, apiUrl) {
  const { hostname, port } = new URL(apiUrl);
  const proxy = { isOnline: true, sockets: new Set() };
  const server = net.createServer({ noDelay: true }, (socket) => {
    if (!proxy.isOnline) {
      socket.destroy();
      return;
    }
    proxy.sockets.add(socket);
    const apiSocket = net.connect({ host: hostname, port, noDelay: true });
    pipeline(socket, apiSocket, socket, () => proxy.sockets.delete(socket));
  });
  proxiesByContext.set(context, proxy);
  context.on('close', () => server.close());

  // NetInfo reads `navigator.onLine`. Session storage keeps the value across a reload.
  await context.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.isOnline !== 'false' });
  });
  return buildLoopbackUrl(await listenOnFreePort(server));
}

function announceConnectivity(page, isOnline) {
  return page.evaluate((value) => {
    sessionStorage.isOnline = value;
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
    navigator.connection.dispatchEvent(new Event('change'));
  }, isOnline);
}

/** Cuts HTTP and WebSocket traffic between `page` and the API. The page can still reload. */
export async function disconnectApi(page) {
  const proxy = proxiesByContext.get(page.context());
  proxy.isOnline = false;
  proxy.sockets.forEach((socket) => socket.destroy());
  await announceConnectivity(page, false);
}

export async function reconnectApi(page) {
  proxiesByContext.get(page.context()).isOnline = true;
  await announceConnectivity(page, true);
}
