import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_NoteResponse_']>} */
export function listNotes(query) {
  return sendRequest('GET', '/notes', { query });
}

/** @returns {Promise<Schemas['NoteResponse']>} */
export function updateNote(noteId, body) {
  return sendRequest('PATCH', '/notes/{noteId}', { path: { noteId }, body });
}
