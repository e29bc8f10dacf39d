import { OPEN_STATUSES } from '../../constants/orders';
import { getSyncState } from '../applyPendingMutations';
import { orderReducers } from './orderReducers';

function answerEstimate(order, mutation) {
  const { payload, context, occurredAt } = mutation;
  // A list row has `estimateStatus`, but no `estimate`.
  const { estimate, estimateStatus } = order;
  const isSuperseded = estimate && estimate.id !== payload.estimateId;
  if (estimateStatus !== 'pending' || isSuperseded) return order;

  const status = payload.isAccepted ? 'accepted' : 'declined';
  return {
    ...order,
    estimateStatus: status,
    estimate: estimate && {
      ...estimate,
      status,
      answeredAt: occurredAt,
      answerChannel: 'phone',
      recordedByName: context.userName,
      syncState: getSyncState(mutation),
    },
  };
}

function returnUnrepaired(order, mutation) {
  if (order.estimateStatus !== 'declined' || !OPEN_STATUSES.includes(order.status)) return order;
  const payload = { status: 'cancelled', fromStatus: order.status };
  const cancelledOrder = orderReducers.change_order_status(order, { ...mutation, payload });
  return { ...cancelledOrder, isReturnedUnrepaired: true };
}

export const estimateReducers = {
  answer_order_estimate: answerEstimate,
  return_order_unrepaired: returnUnrepaired,
};
