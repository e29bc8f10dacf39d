import { getToday } from './dates';

/** Returns the name that the server gives a device, for one that is not synced yet. */
export function getDeviceName({ kind, make, model }) {
  return (model ? [make, model] : [kind, make]).filter(Boolean).join(' ');
}

/** Returns the kind to show beside the name, which already has it if the device has no model. */
export function getDeviceKindDetail({ kind, model }) {
  return model ? kind : null;
}

/** A warranty includes its last day. */
export function isUnderWarranty({ warrantyEnd }, date = getToday()) {
  return Boolean(warrantyEnd) && warrantyEnd >= date;
}
