import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_MessageResponse_']>} */
export function listMessages(query) {
  return sendRequest('GET', '/messages', { query });
}

/** @returns {Promise<Schemas['MessageResponse']>} */
export function getMessage(messageId) {
  return sendRequest('GET', '/messages/{messageId}', { path: { messageId } });
}

/** @returns {Promise<Schemas['MessageResponse']>} */
export function createMessage(body) {
  return sendRequest('POST', '/messages', { body });
}

/** @returns {Promise<Schemas['MessageResponse']>} */
export function resendMessage(messageId) {
  return sendRequest('POST', '/messages/{messageId}/resend', { path: { messageId } });
}

/** @returns {Promise<Schemas['MessageChannelsResponse']>} */
export function getMessageChannels() {
  return sendRequest('GET', '/message-channels');
}

/** @returns {Promise<Schemas['MessageTemplateResponse'][]>} */
export function listMessageTemplates() {
  return sendRequest('GET', '/message-templates');
}

/** @returns {Promise<Schemas['RenderedTemplate']>} */
export function renderMessageTemplate(templateKey, query) {
  return sendRequest('GET', '/message-templates/{templateKey}/render', {
    path: { templateKey },
    query,
  });
}

/** @returns {Promise<Schemas['MessageTemplateResponse']>} */
export function updateMessageTemplate(templateKey, body) {
  return sendRequest('PUT', '/message-templates/{templateKey}', { path: { templateKey }, body });
}

/** @returns {Promise<Schemas['MessageTemplateResponse']>} */
export function resetMessageTemplate(templateKey) {
  return sendRequest('POST', '/message-templates/{templateKey}/reset', { path: { templateKey } });
}
