import Big from 'big.js';

import { getBusinessDate } from './dates';
import { canEditFields } from './orders';

export function isCovered({ coverage = 'paid' }) {
  return coverage !== 'paid';
}

/** Returns the date that must lie within the period of the order's contract. */
export function getVisitDate({ scheduledAt, finishedAt }) {
  return getBusinessDate(scheduledAt ?? finishedAt ?? Date.now());
}

/** `coveredDevices` are a contract's. If it lists none, it covers all of its customer's. */
export function isDeviceCovered(coveredDevices, deviceId) {
  return coveredDevices.length === 0 || coveredDevices.some(({ id }) => id === deviceId);
}

/** Returns the code with which the server would refuse a visit under `contract`, if any. */
export function findCoverageError({ start, end, devices }, { deviceId, date }) {
  if (date < start || date > (end ?? date)) return 'contract_not_active';
  return deviceId && !isDeviceCovered(devices, deviceId) ? 'device_not_covered' : undefined;
}

export function hasInvoicedLines(order) {
  return order.lines.some(({ invoicedQty }) => Big(invoicedQty ?? 0).gt(0));
}

export function canChangeCoverage(order, isOffice) {
  const isEditable = canEditFields(order) || (isOffice && order.status === 'handed_over');
  return isEditable && !hasInvoicedLines(order);
}

export function exceedsIncludedVisits({ visitNumber, includedVisits }) {
  return includedVisits !== null && visitNumber > includedVisits;
}
