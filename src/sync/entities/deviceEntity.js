import { DEFAULT_COUNTER_NAME } from '../../constants/counters';
import { isSameCounterName } from '../../utils/counters';
import { getDeviceName } from '../../utils/devices';
import { matchesSearch } from '../../utils/text';
import { compareNewestFirst } from './comparators';

function addDeviceName(device) {
  return { ...device, name: getDeviceName(device) };
}

/** A reading adds its counter if that is new. A backdated one leaves the counter's last value. */
function applyReading(counters, { counterId, counterName, value, readAt }) {
  const counter = counters.find(({ id, name }) =>
    counterId ? id === counterId : isSameCounterName(name, counterName),
  );
  if (!counter) return [...counters, { name: counterName, value, readAt }];
  if (counter.readAt && Date.parse(counter.readAt) > Date.parse(readAt)) return counters;
  return counters.map((item) => (item === counter ? { ...counter, value, readAt } : item));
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
      counters: Number.isInteger(payload.counter)
        ? [{ name: DEFAULT_COUNTER_NAME, value: payload.counter, readAt: occurredAt }]
        : [],
      isArchived: false,
      createdAt: occurredAt,
    }),
  reducers: {
    // A refused value must not become the one that the next reading is checked against.
    create_counter_reading: (device, { payload, error }) =>
      error ? device : { ...device, counters: applyReading(device.counters, payload) },
    update_device: (device, { payload }) => addDeviceName({ ...device, ...payload }),
  },
};
