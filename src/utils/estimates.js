import Big from 'big.js';
import isEqual from 'lodash/isEqual';

import { OPEN_STATUSES } from '../constants/orders';
import { isCovered } from './coverage';
import { canEditFields } from './orders';

/** An estimate is void once a warranty or a contract covers the order. */
export function hasEstimate(order) {
  return Boolean(order.estimateStatus) && !isCovered(order);
}

/** Returns what the customer sees of each line, with decimals in one notation. */
function listQuotedValues({ lines }) {
  return lines.map(({ name, unit, qty, gross }) => [name, unit, Big(qty).toFixed(), gross]);
}

export function isEstimateOutdated(order) {
  return !isEqual(listQuotedValues(order.estimate), listQuotedValues(order));
}

/** An estimate that still matches the order is replaced only after it is declined. */
export function canCreateEstimate(order) {
  if (!canEditFields(order) || isCovered(order) || order.lines.length === 0) return false;
  return !hasEstimate(order) || order.estimateStatus === 'declined' || isEstimateOutdated(order);
}

export function canAnswerEstimate(order) {
  return canEditFields(order) && hasEstimate(order) && order.estimateStatus === 'pending';
}

export function canReturnUnrepaired(order) {
  return canEditFields(order) && hasEstimate(order) && order.estimateStatus === 'declined';
}

/** Returns by how much an open order exceeds its cost limit without consent, or null. */
export function getCostLimitExcess(order) {
  const { costLimitGross, estimate, status, totalGross } = order;
  if (!costLimitGross || isCovered(order) || !OPEN_STATUSES.includes(status)) return null;
  const hasConsent = estimate?.status === 'accepted' && Big(estimate.totalGross).gte(totalGross);
  const excess = Big(totalGross).minus(costLimitGross);
  return excess.gt(0) && !hasConsent ? excess.toFixed(2) : null;
}
