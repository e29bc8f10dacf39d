import { randomUUID } from 'expo-crypto';

import { getDevice, listDeviceKinds, listDevices } from '../../services/api/devices';
import { deviceEntity } from '../../sync/entities/deviceEntity';
import { MAX_PAGE_SIZE } from '../../sync/prefetchWorkingSet';
import { getDeviceName } from '../../utils/devices';
import { useOfflineList } from '../common/useOfflineList';
import { useOfflineRecord } from '../common/useOfflineRecord';
import { useScreenQuery } from '../common/useScreenQuery';
import { useEnqueueMutations } from '../sync/useWriteQueue';

export function useDeviceList(filters) {
  return useOfflineList({ entity: deviceEntity, filters, fetchPage: listDevices });
}

export function useCustomerDevices(customerId) {
  return useDeviceList({ customerId, limit: MAX_PAGE_SIZE }).items ?? [];
}

export function useDevice(deviceId) {
  return useOfflineRecord({ entity: deviceEntity, recordId: deviceId, fetchRecord: getDevice });
}

export function useDeviceKinds() {
  return useScreenQuery({ queryKey: ['device', 'kinds'], queryFn: listDeviceKinds }).data?.kinds;
}

export function useDeviceWrites() {
  const enqueueMutations = useEnqueueMutations();
  return {
    async createDevice(customer, values) {
      const payload = { id: randomUUID(), ...values, customerId: customer.id };
      const name = getDeviceName(values);
      await enqueueMutations({
        type: 'create_device',
        payload,
        context: { customerName: customer.name, deviceName: name },
      });
      return { ...payload, name };
    },
    updateDevice: (device, changes) =>
      enqueueMutations({
        type: 'update_device',
        payload: { ...changes, deviceId: device.id },
        context: { customerName: device.customerName, deviceName: device.name },
      }),
  };
}
