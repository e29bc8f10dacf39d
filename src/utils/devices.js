/** Returns the name that the server gives a device, for one that is not synced yet. */
export function getDeviceName({ kind, make, model }) {
  return (model ? [make, model] : [kind, make]).filter(Boolean).join(' ');
}
