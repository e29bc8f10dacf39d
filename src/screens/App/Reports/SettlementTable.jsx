import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatQuantity } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import ReportTable from './ReportTable';

export default function SettlementTable({ report: { rows, totals, dateFrom, dateTo } }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <ReportTable
      title={t('orders:fields.technician')}
      fields={['labourNet', 'commissionAmount']}
      rows={rows.map(
        ({ technicianId, technicianName: name, orderCount, commissionPct, ...amounts }) => ({
          ...amounts,
          label: name,
          details: joinDetails(
            t('settlement.orderCount', { count: orderCount }),
            commissionPct === null
              ? t('settlement.mixedRates')
              : t('settlement.rate', { percent: formatQuantity(commissionPct) }),
          ),
          onPress: () =>
            navigation.navigate('SettlementOrders', { technicianId, name, dateFrom, dateTo }),
        }),
      )}
      totals={totals}
    />
  );
}
