import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatQuantity } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import ReportTable from './ReportTable';

export default function TurnoverTable({ report: { rows, remainder, totals } }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const records = remainder ? [...rows, remainder] : rows;
  return (
    <ReportTable
      title={t('columns.customer')}
      fields={['net']}
      rows={records.map(({ customerId, customerName, net, documentCount, sharePct }, index) => ({
        net,
        label:
          index < rows.length
            ? `${index + 1}. ${customerName ?? t('retailSales')}`
            : t('otherCustomers'),
        details: joinDetails(
          t('payments:documentCount', { count: documentCount }),
          sharePct && t('salesShare', { percent: formatQuantity(sharePct) }),
        ),
        onPress: customerId
          ? () => navigation.navigate('CustomerDetail', { customerId })
          : undefined,
      }))}
      totals={totals}
    />
  );
}
