import { compareNewestFirst } from './comparators';

export const noteEntity = {
  name: 'note',
  selectRecords: ({ notes = [] }) => notes,
  matchesFilters: (note, { customerId, orderId }) =>
    (!customerId || note.customerId === customerId) && (!orderId || note.orderId === orderId),
  getComparator: () => compareNewestFirst,
  createRecord: ({ payload, context, occurredAt }) => ({
    ...payload,
    authorId: context.userId,
    authorName: context.userName,
    createdAt: occurredAt,
  }),
  reducers: {},
};
