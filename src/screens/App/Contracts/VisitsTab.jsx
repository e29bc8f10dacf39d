import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OrderRow, PagedList } from '../../../components';
import { useOrderList } from '../../../hooks/orders/useOrders';

export default function VisitsTab({ contract }) {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const { id: contractId, devices } = contract;

  function openOrderEditor() {
    navigation.navigate('OrderEditor', {
      customer: { id: contract.customerId, name: contract.customerName },
      device: devices.length === 1 ? devices[0] : null,
      coverage: 'contract',
      contractId,
    });
  }

  return (
    <PagedList
      list={useOrderList({ contractId })}
      renderItem={(order) => <OrderRow order={order} showsFault />}
      emptyState={{
        icon: 'wrench-outline',
        title: t('noVisitsTitle'),
        message: t('noVisitsMessage'),
      }}
      createAction={
        contract.status === 'active' && {
          label: t('newVisit'),
          isExtended: true,
          onPress: openOrderEditor,
        }
      }
    />
  );
}
