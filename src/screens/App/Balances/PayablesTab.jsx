import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBalanceList } from '../../../hooks/payments/useBalances';
import BalanceList from './BalanceList';
import PartyRow from './PartyRow';

function renderBalance(balance) {
  return (
    <PartyRow
      party={{ supplierId: balance.supplierId, name: balance.supplierName }}
      balance={balance}
    />
  );
}

export default function PayablesTab({ q, onClearFilters }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  return (
    <BalanceList
      ledger="payables"
      list={useBalanceList('payables', { q })}
      action={{ label: t('payables.allDocuments'), onPress: () => navigation.navigate('Payables') }}
      renderItem={renderBalance}
      createAction={{
        label: t('payable.new'),
        onPress: () => navigation.navigate('PayableEditor'),
      }}
      onClearFilters={onClearFilters}
    />
  );
}
