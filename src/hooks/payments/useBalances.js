import {
  listOpenInvoices,
  listOpenPayables,
  listReceivables,
  listSupplierBalances,
} from '../../services/api/balances';
import { usePagedList } from '../common/usePagedList';

const LEDGERS = {
  receivables: {
    entity: 'invoice',
    partyEntity: 'customer',
    listBalances: listReceivables,
    listDocuments: listOpenInvoices,
  },
  payables: {
    entity: 'payable',
    partyEntity: 'supplier',
    listBalances: listSupplierBalances,
    listDocuments: listOpenPayables,
  },
};

/** The parties of `ledger`, "receivables" or "payables". `totals` cover all their pages. */
export function useBalanceList(ledger, filters) {
  const { entity, partyEntity, listBalances } = LEDGERS[ledger];
  const list = usePagedList({
    entity,
    name: 'balances',
    filters,
    fetchPage: listBalances,
    relatedEntities: [partyEntity],
    idField: `${partyEntity}Id`,
  });
  return { ...list, totals: list.firstPage?.totals };
}

export function useOpenDocumentList(ledger, filters) {
  const { entity, listDocuments } = LEDGERS[ledger];
  return usePagedList({ entity, name: 'openDocuments', filters, fetchPage: listDocuments });
}
