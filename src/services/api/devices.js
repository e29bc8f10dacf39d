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

/** @returns {Promise<Schemas['DeviceCounterResponse']>} */
export function updateDeviceCounter(deviceId, counterId, body) {
  return sendRequest('PATCH', '/devices/{deviceId}/counters/{counterId}', {
    path: { deviceId, counterId },
    body,
  });
}

/** @returns {Promise<Schemas['Page_CounterReadingResponse_']>} */
export function listCounterReadings({ deviceId, ...query }) {
  return sendRequest('GET', '/devices/{deviceId}/readings', { path: { deviceId }, query });
}

export function deleteCounterReading(deviceId, readingId) {
  return sendRequest('DELETE', '/devices/{deviceId}/readings/{readingId}', {
    path: { deviceId, readingId },
  });
}
