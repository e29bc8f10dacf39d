import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';

import { getBusinessDate } from './dates';

const ENTRY_FIELD_SELECTORS = {
  order: ({ number, fault, status }) => ({ title: number, description: fault, status }),
  device: ({ name, serial }) => ({ title: name, description: serial }),
  note: ({ text, orderId, authorName }) => ({ title: text, orderId, authorName }),
};

/** Returns the timeline entry that the server gives an order, a device or a note. */
export function buildTimelineEntry(kind, record) {
  return {
    kind,
    id: record.id,
    date: getBusinessDate(record.createdAt),
    occurredAt: record.createdAt,
    syncState: record.syncState,
    ...ENTRY_FIELD_SELECTORS[kind](record),
  };
}

/** Returns each entry once, newest first. Of two copies, the one in the earlier list stays. */
export function mergeTimelineEntries(...entryLists) {
  return orderBy(
    unionBy(...entryLists, 'id'),
    ['date', ({ occurredAt }) => Date.parse(occurredAt), 'id'],
    ['desc', 'desc', 'desc'],
  );
}
