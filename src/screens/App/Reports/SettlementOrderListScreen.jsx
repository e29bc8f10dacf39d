import { useTranslation } from 'react-i18next';

import { Amount, Column, ListRow, PagedList, Screen, Text } from '../../../components';
import { useSettlementOrderList } from '../../../hooks/reports/useReports';
import { formatShortDate, getBusinessDate } from '../../../utils/dates';
import { formatAmount, formatQuantity } from '../../../utils/formatNumbers';
import { formatReportPeriod } from '../../../utils/reportPeriods';
import { joinDetails } from '../../../utils/text';

/** The orders behind a settlement row. Params: `technicianId`, `name`, `dateFrom` and `dateTo`. */
export default function SettlementOrderListScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const { name, ...filters } = route.params;
  const list = useSettlementOrderList(filters);

  function renderOrder(order) {
    return (
      <ListRow
        title={order.customerName}
        subtitle={joinDetails(order.number, formatShortDate(getBusinessDate(order.closedAt)))}
        trailing={
          <Column align="flex-end">
            <Amount value={order.commissionAmount} variant="bodyStrong" />
            <Text variant="small" color="textSecondary">
              {t('settlement.basis', {
                percent: formatQuantity(order.commissionPct),
                labour: formatAmount(order.labourNet),
              })}
            </Text>
          </Column>
        }
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    );
  }

  return (
    <Screen
      title={name}
      subtitle={joinDetails(t('technician-settlement.headline'), formatReportPeriod(filters))}
    >
      <PagedList
        list={list}
        renderItem={renderOrder}
        emptyState={{
          icon: 'clipboard-text-outline',
          title: t('settlement.emptyTitle'),
          message: t('settlement.emptyMessage'),
        }}
      />
    </Screen>
  );
}
