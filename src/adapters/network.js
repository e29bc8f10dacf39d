export const network = {
  fetch: (resource, options) => fetch(resource, options),
  WebSocket: globalThis.WebSocket,
};
