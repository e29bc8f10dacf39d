import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReminderStatus'][]>} */
export function listReminderStatuses(query) {
  return sendRequest('GET', '/reminders/statuses', { query });
}

/** @returns {Promise<Schemas['ReminderPreview']>} */
export function previewReminders(body) {
  return sendRequest('POST', '/reminders/preview', { body });
}

/** @returns {Promise<Schemas['ReminderResult']>} */
export function sendReminders(body) {
  return sendRequest('POST', '/reminders', { body });
}
