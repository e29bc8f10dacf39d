import isMatch from 'lodash/isMatch';

import { DEFAULT_DURATION_MINUTES } from '../../../../constants/orders';
import { formatDecimalInput } from '../../../../utils/formatNumbers';
import { getInitialValues } from '../../../../utils/formValues';

const EMPTY_OPTIONAL_VALUES = {
  accessories: '',
  deviceCondition: '',
  costLimitGross: '',
  isInspection: false,
};

export const EMPTY_ORDER = {
  customer: null,
  device: null,
  fault: '',
  coverage: 'paid',
  contractId: null,
  location: 'workshop',
  siteAddress: '',
  scheduledAt: null,
  durationMinutes: DEFAULT_DURATION_MINUTES,
  dueDate: null,
  priority: 'normal',
  technicianId: null,
  ...EMPTY_OPTIONAL_VALUES,
};

export function hasOptionalValues(values) {
  return !isMatch(values, EMPTY_OPTIONAL_VALUES);
}

export function getOrderFormValues(order) {
  return {
    ...getInitialValues(EMPTY_ORDER, order),
    costLimitGross: formatDecimalInput(order.costLimitGross),
    customer: { id: order.customerId, name: order.customerName },
    device: order.deviceId && {
      id: order.deviceId,
      name: order.deviceName,
      serial: order.deviceSerial,
    },
  };
}

/** Splits all or some form values into API fields and the names to show until they are synced. */
export function convertFormValues({ customer, device, ...fields }, staff) {
  const relatedNames = {};
  if (customer) {
    fields.customerId = customer.id;
    relatedNames.customerName = customer.name;
  }
  if (device !== undefined) {
    fields.deviceId = device?.id ?? null;
    relatedNames.deviceName = device?.name ?? null;
    relatedNames.deviceSerial = device?.serial ?? null;
  }
  if (fields.technicianId !== undefined) {
    relatedNames.technicianName = staff.find(({ id }) => id === fields.technicianId)?.name ?? null;
  }
  return { fields, relatedNames };
}
