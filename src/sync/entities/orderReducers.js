// What each queued mutation does to an order, until the server's own result replaces it.
import pick from 'lodash/pick';
import unionBy from 'lodash/unionBy';

import { DEFAULT_DURATION_MINUTES, UNSTARTED_STATUSES } from '../../constants/orders';
import { calculateLineAmounts, calculateTotals } from '../../utils/money';
import { getSyncState } from '../applyPendingMutations';

const RELATED_NAME_FIELDS = ['customerName', 'deviceName', 'deviceSerial', 'technicianName'];

function updateOrder(order, { payload, context }) {
  const updatedOrder = { ...order, ...payload, ...pick(context, RELATED_NAME_FIELDS) };
  if (!UNSTARTED_STATUSES.includes(order.status)) return updatedOrder;
  return { ...updatedOrder, status: updatedOrder.technicianId ? 'assigned' : 'new' };
}

export function createPendingOrder(mutation) {
  const emptyOrder = {
    number: null,
    status: 'new',
    canEdit: true,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    createdAt: mutation.occurredAt,
    lines: [],
    statusHistory: [],
    photos: [],
    signature: null,
    ...calculateTotals([]),
  };
  return updateOrder(emptyOrder, mutation);
}

function changeOrderStatus(order, { id, payload, context, occurredAt }) {
  const { status, fromStatus, reason } = payload;
  if (order.status !== fromStatus) return order;

  const changedOrder = { ...order, status };
  if (status === 'in_progress' && !order.technicianId) {
    changedOrder.technicianId = context.userId;
    changedOrder.technicianName = context.userName;
  }
  if (status === 'done') changedOrder.finishedAt = occurredAt;
  if (status === 'handed_over') changedOrder.closedAt = occurredAt;
  changedOrder.statusHistory &&= [
    ...order.statusHistory,
    { id, status, reason, occurredAt, userName: context.userName },
  ];
  return changedOrder;
}

function createPendingLine(line, mutation) {
  const priceMode = line.unitGross ? 'gross' : 'net';
  return { ...line, ...calculateLineAmounts(line, priceMode), syncState: getSyncState(mutation) };
}

/** A list row has no lines, photos or signature, so these reducers leave it unchanged. */
function createDetailReducer(getChanges) {
  return (order, mutation) => {
    if (!order.lines) return order;
    const changedOrder = { ...order, ...getChanges(order, mutation) };
    return { ...changedOrder, ...calculateTotals(changedOrder.lines) };
  };
}

function createLinesReducer(getLines) {
  return createDetailReducer((order, mutation) => ({
    lines: getLines(order.lines, mutation),
    signature: order.signature && { ...order.signature, isOutdated: true },
  }));
}

export const orderReducers = {
  update_order: updateOrder,
  change_order_status: changeOrderStatus,
  create_order_line: createLinesReducer((lines, mutation) =>
    unionBy(lines, [createPendingLine(mutation.payload, mutation)], 'id'),
  ),
  update_order_line: createLinesReducer((lines, mutation) =>
    lines.map((line) =>
      line.id === mutation.payload.lineId
        ? createPendingLine({ ...line, ...mutation.payload }, mutation)
        : line,
    ),
  ),
  delete_order_line: createLinesReducer((lines, { payload }) =>
    lines.filter((line) => line.id !== payload.lineId),
  ),
  create_order_photo: createDetailReducer((order, mutation) => ({
    photos: unionBy(
      order.photos,
      [{ ...mutation.payload, createdAt: mutation.occurredAt, syncState: getSyncState(mutation) }],
      'id',
    ),
  })),
  delete_order_photo: createDetailReducer((order, { payload }) => ({
    photos: order.photos.filter((photo) => photo.id !== payload.photoId),
  })),
  create_order_signature: createDetailReducer((order, mutation) => ({
    signature: {
      ...mutation.payload,
      signedAt: mutation.occurredAt,
      isOutdated: mutation.payload.totalGross !== order.totalGross,
      syncState: getSyncState(mutation),
    },
  })),
};
