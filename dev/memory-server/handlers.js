import { randomUUID } from 'node:crypto';

import unionBy from 'lodash/unionBy';

/** A handler throws it to refuse a request or reject a sync mutation. */
export class Refusal extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, details };
  }
}

/** Serves a collection route from `store`. Any other route answers with its schema's defaults. */
export function handleCollectionRoute(
  store,
  { method, route, responseSchema },
  { path, query, body },
) {
  const [, collection, idName] = route.match(/^([^{]+?)(?:\/\{(\w+)\})?$/) ?? [];
  if (!collection) return body;
  if (!idName) {
    if (method === 'GET' && responseSchema?.type === 'array') return store.listRecords(collection);
    if (method === 'GET') return store.getPage(collection, query);
    return method === 'POST' && body?.id
      ? (store.findRecord(collection, body.id) ?? store.addRecord(collection, body))
      : body;
  }

  const record = store.findRecord(collection, path[idName]);
  if (!record) throw new Refusal(404, 'not_found');
  return method === 'DELETE'
    ? store.deleteRecord(collection, record.id)
    : Object.assign(record, body);
}

export function getRecordSet(store) {
  return Object.fromEntries(
    ['orders', 'customers', 'devices', 'notes'].map((name) => [
      name,
      store.listRecords(`/${name}`),
    ]),
  );
}

/** The handlers of the routes that do more than store a record, by operationId. */
export function createOperationHandlers(store) {
  const getOrder = ({ orderId }) => store.findRecord('/orders', orderId);
  const getCustomerName = ({ customerId }) => store.findRecord('/customers', customerId)?.name;

  return {
    get_working_set: ({ user }) => ({
      ...getRecordSet(store),
      orders: store.listRecords('/orders').filter(({ technicianId }) => technicianId === user.id),
    }),
    create_device: ({ body }) =>
      store.addRecord('/devices', {
        ...body,
        name: body.model ?? body.kind,
        customerName: getCustomerName(body),
      }),
    create_note: ({ body, user }) => store.addRecord('/notes', { ...body, authorName: user.name }),
    create_order({ body }) {
      const number = `ZS/${store.listRecords('/orders').length + 1}/${new Date().getFullYear()}`;
      return store.addRecord('/orders', {
        ...body,
        number,
        canEdit: true,
        customerName: getCustomerName(body),
      });
    },
    change_order_status: ({ path, body }) => Object.assign(getOrder(path), { status: body.status }),
    answer_order_estimate({ path, body }) {
      const order = getOrder(path);
      order.estimateStatus = body.isAccepted ? 'accepted' : 'declined';
      order.estimate.status = order.estimateStatus;
      return order;
    },
    return_order_unrepaired: ({ path }) =>
      Object.assign(getOrder(path), { status: 'cancelled', isReturnedUnrepaired: true }),
    create_order_line({ path, body }) {
      getOrder(path).lines.push(body);
      return body;
    },
    update_order_line: ({ path, body }) =>
      Object.assign(
        getOrder(path).lines.find(({ id }) => id === path.lineId),
        body,
      ),
    delete_order_line({ path }) {
      getOrder(path).lines = getOrder(path).lines.filter(({ id }) => id !== path.lineId);
    },
    update_order_checklist({ path, body }) {
      const order = getOrder(path);
      order.checklistAnswers = unionBy(body.answers, order.checklistAnswers, 'label');
      return order;
    },
    create_order_signature({ path, body }) {
      getOrder(path).signature = body;
      return body;
    },
    create_order_photo({ path, body: { id = randomUUID(), stage } }) {
      getOrder(path).photos.push({ id, stage });
      return { id, stage };
    },
    delete_order_photo({ path }) {
      getOrder(path).photos = getOrder(path).photos.filter(({ id }) => id !== path.photoId);
    },
  };
}
