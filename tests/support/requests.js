import { waitFor } from '@testing-library/react-native';

import { server } from './app';

export function listRequestBodies(operationId) {
  return server.listCalls(operationId).map(({ body }) => body);
}

/** Resolves to the request bodies of `operationId` once there are `count` of them. */
export async function waitForRequestBodies(operationId, count = 1) {
  await waitFor(() => expect(server.listCalls(operationId)).toHaveLength(count));
  return listRequestBodies(operationId);
}
