import { compareNames, matchesSearch } from '../../utils/text';

export const customerEntity = {
  name: 'customer',
  selectRecords: ({ customers = [] }) => customers,
  matchesFilters: (customer, { q, isArchived = false }) =>
    customer.isArchived === isArchived &&
    matchesSearch([customer.name, customer.nip, customer.phone, customer.email, customer.city], q),
  getComparator: () => (first, second) => compareNames(first.name, second.name),
  createRecord: ({ payload, occurredAt }) => ({
    ...payload,
    isArchived: false,
    createdAt: occurredAt,
  }),
  reducers: {
    update_customer: (customer, { payload }) => ({ ...customer, ...payload }),
  },
};
