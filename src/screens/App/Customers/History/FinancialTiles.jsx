import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '../../../../components';
import { useCustomerFinancials } from '../../../../hooks/customers/useCustomerHistory';
import { formatMoney } from '../../../../utils/formatNumbers';

const UNKNOWN_VALUE = '—';

function describeBalance({ outstandingTotal, overdueTotal, refundTotal }, t) {
  if (Big(overdueTotal).gt(0)) {
    return {
      icon: 'alert-circle-outline',
      tone: 'red',
      caption: t('financials.overdue', { amount: formatMoney(overdueTotal) }),
    };
  }
  if (Big(refundTotal).gt(0)) {
    return {
      icon: 'cash-refund',
      tone: 'amber',
      caption: t('financials.refund', { amount: formatMoney(refundTotal) }),
    };
  }
  return Big(outstandingTotal).gt(0)
    ? { icon: 'clock-outline', tone: 'blue', caption: t('financials.notOverdue') }
    : { icon: 'check-circle-outline', tone: 'green', caption: t('financials.settled') };
}

/** What the customer owes and has bought. The tiles keep their size while the values load. */
export default function FinancialTiles({ customer: { id: customerId, name } }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const financials = useCustomerFinancials(customerId).data;
  const balanceProps = financials && {
    ...describeBalance(financials, t),
    value: formatMoney(financials.outstandingTotal),
    onPress: () => navigation.navigate('PartyBalance', { customerId, name }),
  };

  return (
    <Row gap="md" align="stretch">
      <StatTile
        icon="wallet-outline"
        label={t('financials.owes')}
        value={UNKNOWN_VALUE}
        {...balanceProps}
      />
      <StatTile
        icon="chart-line"
        tone="green"
        label={t('financials.trailingYear')}
        value={financials ? formatMoney(financials.trailingYearNet) : UNKNOWN_VALUE}
        caption={t('financials.netSales')}
      />
    </Row>
  );
}
