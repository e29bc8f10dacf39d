import { matchesSearch } from '../../utils/text';

/** Contracts are only read offline, and the working set holds them without fees or prices. */
export const contractEntity = {
  name: 'contract',
  selectRecords: ({ contracts = [] }) => contracts,
  matchesFilters: (contract, { q, customerId, isActive, isArchived = false }) =>
    contract.isArchived === isArchived &&
    (!customerId || contract.customerId === customerId) &&
    (isActive === undefined || isActive === (contract.status === 'active')) &&
    matchesSearch([contract.title, contract.customerName], q),
  getComparator: () => (first, second) => second.start.localeCompare(first.start),
  reducers: {},
};
