import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_DeviceResponse_']>} */
export function listDevices(query) {
  return sendRequest('GET', '/devices', { query });
}

/** @returns {Promise<Schemas['DeviceResponse']>} */
export function getDevice(deviceId) {
  return sendRequest('GET', '/devices/{deviceId}', { path: { deviceId } });
}

/** @returns {Promise<Schemas['DeviceKinds']>} */
export function listDeviceKinds() {
  return sendRequest('GET', '/device-kinds');
}
