import { getOrder, listOrders } from '../../services/api/orders';
import { orderEntity } from '../../sync/entities/orderEntity';
import { useOfflineList } from '../common/useOfflineList';
import { useOfflineRecord } from '../common/useOfflineRecord';

export function useOrderList(filters) {
  return useOfflineList({
    entity: orderEntity,
    filters,
    fetchPage: listOrders,
    relatedEntities: ['customer', 'device'],
  });
}

export function useOrder(orderId) {
  return useOfflineRecord({ entity: orderEntity, recordId: orderId, fetchRecord: getOrder });
}
