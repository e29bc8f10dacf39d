import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import { useMemo } from 'react';

import { OPEN_STATUSES } from '../../constants/orders';
import { i18n } from '../../i18n';
import { listDueDevices } from '../../services/api/inspections';
import { useCompany, useCurrentUser } from '../../stores/sessionStore';
import { getToday } from '../../utils/dates';
import { getNextServiceDate } from '../../utils/serviceDates';
import { usePagedList } from '../common/usePagedList';
import { useCompleteOrderList } from '../orders/useCompleteOrderList';
import { useCreateOrder } from '../orders/useOrderWrites';
import { useOwnTechnicianId } from '../schedule/useSchedule';

/** The open inspection orders of one device, or of all, unsynced ones included. */
export function useOpenInspections(deviceId) {
  return useCompleteOrderList({ deviceId, isInspection: true, status: OPEN_STATUSES });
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
  const inspections = useOpenInspections();

  const items = useMemo(() => {
    if (!inspections.items) return undefined;
    const ordersByDeviceId = keyBy(inspections.items, 'deviceId');
    return devices.items?.map((device) => ({ ...device, openOrder: ordersByDeviceId[device.id] }));
  }, [devices.items, inspections.items]);

  return {
    ...devices,
    items,
    error: devices.error ?? inspections.error,
    refetch: (options) => Promise.all([devices.refetch(options), inspections.refetch(options)]),
  };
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
