import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, CustomerRow, ListRow } from '../../../../components';
import { formatAddress, formatNipDetail } from '../../../../utils/contactDetails';
import { isDraft } from '../../../../utils/invoices';
import KsefRow from './KsefRow';

function formatBuyerDetails(buyer) {
  return [formatNipDetail(buyer.nip), formatAddress(buyer)].filter(Boolean).join('\n');
}

/** The buyer as the document names them, its order, and its KSeF state. */
export default function ReferencesCard({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { buyer, customerId, orderId } = invoice;
  return (
    <Card isList>
      {buyer ? (
        <CustomerRow
          customer={buyer}
          subtitle={formatBuyerDetails(buyer)}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      ) : (
        <ListRow icon="account-outline" title={t('retailBuyer')} />
      )}
      {Boolean(orderId) && (
        <ListRow
          icon="wrench-outline"
          title={invoice.orderNumber}
          subtitle={t('orders:order')}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      {invoice.isTaxInvoice && !isDraft(invoice) && <KsefRow invoice={invoice} />}
    </Card>
  );
}
