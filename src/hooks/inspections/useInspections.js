import { useQueryClient } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import { useMemo } from 'react';

import { OPEN_STATUSES } from '../../constants/orders';
import { i18n } from '../../i18n';
import { listDueDevices } from '../../services/api/inspections';
import { useCompany, useCurrentUser } from '../../stores/sessionStore';
import { orderEntity } from '../../sync/entities/orderEntity';
import { getRecordCache, listLocalRecords } from '../../sync/recordCache';
import { getToday } from '../../utils/dates';
import { getNextServiceDate } from '../../utils/serviceDates';
import { usePagedList } from '../common/usePagedList';
import { useCompleteOrderList } from '../orders/useCompleteOrderList';
import { useCreateOrder } from '../orders/useOrderWrites';
import { useOwnTechnicianId } from '../schedule/useSchedule';
import { useWriteQueue } from '../sync/useWriteQueue';

function isUnsyncedHandover({ isInspection, status, syncState }) {
  return isInspection && status === 'handed_over' && Boolean(syncState);
}

/**
 * `ordersByDeviceId` holds the open inspection orders of one device, or of all, once they are
 * loaded. One handed over offline counts as open, because its device's date has not moved yet.
 */
export function useOpenInspections(deviceId) {
  const queryClient = useQueryClient();
  const mutations = useWriteQueue((state) => state.mutations);
  const { items, error } = useCompleteOrderList({
    deviceId,
    isInspection: true,
    status: OPEN_STATUSES,
  });

  const ordersByDeviceId = useMemo(() => {
    if (!items) return undefined;
    const localOrders = listLocalRecords(getRecordCache(queryClient), orderEntity, mutations);
    return keyBy([...localOrders.filter(isUnsyncedHandover), ...items], 'deviceId');
  }, [queryClient, items, mutations]);

  return { ordersByDeviceId, error };
}

/** The devices that are due for service, each with its `openOrder` if it has one. */
export function useDueDeviceList(filters) {
  const devices = usePagedList({
    entity: 'device',
    name: 'due',
    filters,
    fetchPage: listDueDevices,
    relatedEntities: ['customer', 'order'],
  });
  const { ordersByDeviceId, ...inspections } = useOpenInspections();
  const items = useMemo(
    () =>
      ordersByDeviceId &&
      devices.items?.map((device) => ({ ...device, openOrder: ordersByDeviceId[device.id] })),
    [devices.items, ordersByDeviceId],
  );

  return { ...devices, items, error: devices.error ?? inspections.error };
}

/** Returns a function that queues an on-site inspection order, due on the device's service date. */
export function useCreateInspection() {
  const user = useCurrentUser();
  const technicianId = useOwnTechnicianId() ?? null;
  const priceMode = useCompany().defaultPriceMode;
  const createOrder = useCreateOrder();
  return (device) =>
    createOrder(
      {
        customerId: device.customerId,
        deviceId: device.id,
        technicianId,
        isInspection: true,
        fault: i18n.t('schedule:inspection.title'),
        location: 'mobile',
        priority: 'normal',
        dueDate: max([getNextServiceDate(device), getToday()]),
        priceMode,
      },
      {
        customerName: device.customerName,
        deviceName: device.name,
        deviceSerial: device.serial,
        technicianName: technicianId && user.name,
      },
    );
}
