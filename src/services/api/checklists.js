import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const TEMPLATE_ROUTE = '/checklist-templates/{checklistTemplateId}';

/** @returns {Promise<Schemas['ChecklistTemplateResponse'][]>} */
export function listChecklistTemplates() {
  return sendRequest('GET', '/checklist-templates');
}

/** @returns {Promise<Schemas['ChecklistTemplateResponse']>} */
export function createChecklistTemplate(body) {
  return sendRequest('POST', '/checklist-templates', { body });
}

/** @returns {Promise<Schemas['ChecklistTemplateResponse']>} */
export function updateChecklistTemplate(checklistTemplateId, body) {
  return sendRequest('PATCH', TEMPLATE_ROUTE, { path: { checklistTemplateId }, body });
}

export function deleteChecklistTemplate(checklistTemplateId) {
  return sendRequest('DELETE', TEMPLATE_ROUTE, { path: { checklistTemplateId } });
}
