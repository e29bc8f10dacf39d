import { getDeviceName } from '../../utils/devices';
import { matchesSearch } from '../../utils/text';
import { compareNewestFirst } from './comparators';

function addDeviceName(device) {
  return { ...device, name: getDeviceName(device) };
}

export const deviceEntity = {
  name: 'device',
  selectRecords: ({ devices = [] }) => devices,
  matchesFilters: (device, { q, customerId, isArchived = false }) =>
    device.isArchived === isArchived &&
    (!customerId || device.customerId === customerId) &&
    matchesSearch([device.kind, device.make, device.model, device.serial], q),
  getComparator: () => compareNewestFirst,
  createRecord: ({ payload, context, occurredAt }) =>
    addDeviceName({
      ...payload,
      customerName: context.customerName,
      isArchived: false,
      createdAt: occurredAt,
    }),
  reducers: {
    update_device: (device, { payload }) => addDeviceName({ ...device, ...payload }),
  },
};
