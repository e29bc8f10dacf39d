import { useTranslation } from 'react-i18next';

import { CardList, Section } from '../../../components';
import AgeingCard from './AgeingCard';

function getPartyKey({ customerId, supplierId }) {
  return String(supplierId ?? customerId);
}

/** The totals and the parties of `ledger`. `action` sits beside the heading of the rows. */
export default function BalanceList({ ledger, list, action, onClearFilters, ...props }) {
  const { t } = useTranslation('payments');
  const isFiltered = Boolean(onClearFilters);
  const header = list.items?.length > 0 && (
    <>
      <AgeingCard
        label={t(isFiltered ? 'search.total' : `${ledger}.total`)}
        totals={list.totals}
        isCompact={isFiltered}
      />
      <Section title={t(`${ledger}.byParty`)} action={action} />
    </>
  );
  return (
    <CardList
      {...props}
      list={list}
      header={header}
      keyExtractor={getPartyKey}
      emptyState={{
        icon: 'check-circle-outline',
        tone: 'green',
        title: t(`${ledger}.emptyTitle`),
        message: t(`${ledger}.emptyMessage`),
      }}
      onClearFilters={onClearFilters}
    />
  );
}
