// An in-memory stand-in for the API on a loopback port. It can delay, drop or refuse requests.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createApi } from './api';
import { Refusal } from './handlers';
import { OPERATIONS } from './openApi';

const FORM_FIELD_PATTERN = /name="(\w+)"\r\n\r\n(.*)\r\n/g;

/** Returns a JSON body, or the text fields of a multipart one. */
function parseBody(contentType, text) {
  if (contentType?.startsWith('multipart/')) {
    return Object.fromEntries(
      [...text.matchAll(FORM_FIELD_PATTERN)].map((match) => match.slice(1)),
    );
  }
  return text ? JSON.parse(text) : undefined;
}

export async function startMemoryServer({ WebSocketServer }) {
  const api = createApi();
  const delays = new Map();
  const droppedResponses = new Set();
  let isReachable = true;

  function createResponse(operation, request) {
    try {
      if (!operation.isPublic && !request.user) throw new Refusal(401, 'invalid_token');
      return { status: operation.status, body: api.runOperation(operation, request) };
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  async function handleRequest(request, response) {
    const { pathname, searchParams: query } = new URL(request.url, 'http://127.0.0.1');
    const operation = OPERATIONS.find(
      ({ method, pattern }) => method === request.method && pattern.test(pathname),
    );
    if (!operation) throw new Error(`The API has no route ${request.method} ${pathname}.`);

    const body = parseBody(request.headers['content-type'], await readText(request));
    await delays.get(operation.operationId);
    if (!isReachable) return response.destroy();

    const user = api.accessTokens.get(request.headers.authorization?.replace('Bearer ', ''));
    const result = createResponse(operation, {
      user,
      query,
      body,
      path: { ...pathname.match(operation.pattern).groups },
    });
    if (droppedResponses.delete(operation.operationId)) return response.destroy();
    return response
      .writeHead(result.status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(result.body));
  }

  const httpServer = createServer((request, response) =>
    handleRequest(request, response).catch((error) => {
      if (error.code !== 'ECONNRESET') api.contractViolations.push(error.stack);
      response.destroy();
    }),
  );
  const socketServer = new WebSocketServer({ server: httpServer, verifyClient: () => isReachable });
  socketServer.on('connection', (socket) =>
    socket.once('message', (token) =>
      api.accessTokens.has(String(token)) ? socket.send('{"changes":[]}') : socket.close(4401),
    ),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  /** While the server is unreachable, it drops every request before running it. */
  function setReachable(value) {
    isReachable = value;
    if (!isReachable) socketServer.clients.forEach((socket) => socket.terminate());
  }

  return {
    ...api,
    url: `http://127.0.0.1:${httpServer.address().port}`,
    setReachable,
    /** Runs the next call of `operationId`, and drops its response. */
    dropNextResponse: (operationId) => droppedResponses.add(operationId),
    /** Holds calls of `operationId` until the returned function is called. */
    delayOperation(operationId) {
      let releaseCalls;
      delays.set(operationId, new Promise((resolve) => (releaseCalls = resolve)));
      return releaseCalls;
    },
    publishChanges: (...changes) =>
      socketServer.clients.forEach((socket) => socket.send(JSON.stringify({ changes }))),
    async closeServer() {
      setReachable(false);
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
