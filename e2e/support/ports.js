import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_ADDRESS } from '../../dev/stack';

export function buildLoopbackUrl(port) {
  return `http://${LOOPBACK_ADDRESS}:${port}`;
}

/** Starts `server` on a port that the operating system chooses, and resolves to that port. */
export async function listenOnFreePort(server) {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return server.address().port;
}

export async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () => net.createServer());
  const ports = await Promise.all(servers.map(listenOnFreePort));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
