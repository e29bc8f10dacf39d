// Runs operations against the record store, and checks both directions against the OpenAPI file.
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { createAccounts } from './accounts';
import { createOperationHandlers, getRecordSet, handleCollectionRoute, Refusal } from './handlers';
import { fillDefaults, findSchemaViolation, OPERATIONS } from './openApi';
import { createRecordStore } from './recordStore';

export function createApi() {
  const store = createRecordStore();
  const { handlers: accountHandlers, ...accounts } = createAccounts(store);
  const handlers = {
    ...accountHandlers,
    ...createOperationHandlers(store),
    sync_mutations: syncMutations,
  };
  const customHandlers = {};
  const calls = [];
  const contractViolations = [];
  const appliedMutationIds = new Set();

  function checkSchema(label, schema, value) {
    const violation = schema && findSchemaViolation(schema, value);
    if (violation) contractViolations.push(`${label}: ${violation}`);
  }

  function runOperation(operation, request) {
    const { operationId, queryNames, requestSchema, responseSchema } = operation;
    const unknownNames = [...request.query.keys()].filter((name) => !queryNames.includes(name));
    contractViolations.push(
      ...unknownNames.map((name) => `${operationId}: unknown parameter ${name}`),
    );
    checkSchema(`${operationId} request`, requestSchema, request.body ?? null);

    calls.push({ operationId, ...request });
    const handler = customHandlers[operationId] ?? handlers[operationId];
    const result = handler ? handler(request) : handleCollectionRoute(store, operation, request);
    if (!responseSchema) return result;

    const body = fillDefaults(responseSchema, result);
    checkSchema(`${operationId} response`, responseSchema, body);
    return body;
  }

  function applyMutation({ id, type, payload }, user) {
    if (appliedMutationIds.has(id)) return { id, status: 'applied' };
    const operation = OPERATIONS.find(({ operationId }) => operationId === type);
    const idNames = operation.route.match(/\w+(?=\})/g) ?? [];
    try {
      runOperation(operation, {
        user,
        path: pick(payload, idNames),
        query: new URLSearchParams(),
        body: omit(payload, idNames),
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { id, status: 'rejected', error: error.body };
    }
    appliedMutationIds.add(id);
    return { id, status: 'applied' };
  }

  // Stricter than the real server: a rejection blocks the whole rest of the batch.
  function syncMutations({ body, user }) {
    const results = [];
    for (const mutation of body.mutations) {
      const isBlocked = results.some(({ status }) => status === 'rejected');
      results.push(
        isBlocked ? { id: mutation.id, status: 'blocked' } : applyMutation(mutation, user),
      );
    }
    const ids = body.mutations.flatMap(({ payload }) => Object.values(payload));
    const records = Object.entries(getRecordSet(store)).map(([name, all]) => [
      name,
      all.filter(({ id }) => ids.includes(id)),
    ]);
    return { results, records: Object.fromEntries(records) };
  }

  return {
    ...store,
    ...accounts,
    contractViolations,
    runOperation,
    /** Returns the `{ path, query, body, user }` of each call, direct or through sync. */
    listCalls: (operationId) => calls.filter((call) => call.operationId === operationId),
    /** Answers `operationId` with `handler(request)`. Null restores the default. */
    setHandler(operationId, handler) {
      customHandlers[operationId] = handler;
    },
    refuseOperation(operationId, { status = 409, code, details }) {
      customHandlers[operationId] = () => {
        throw new Refusal(status, code, details);
      };
    },
  };
}
