import { createSerialRunner } from '../utils/serialRunner';

const FORMAT_VERSION = 1;

/**
 * @typedef {object} Draft
 * @property {object} values
 * @property {string} [recordId] The id of the record that saving `values` creates.
 * @property {object} [baseValues] The saved record's values, of which `values` are an edit.
 * @property {object} [conflictingValues] Earlier edits that the user can still choose to restore.
 * @property {boolean} [wasSubmitted] Whether a submit has started, so that the record may exist.
 * @property {?string} [submittedHash] The serialized values of those submits; null if they differ.
 */

/** A stock document's `{ documentId, draft }` does not record whether it was submitted. */
function migrateDraft(draft) {
  const { documentId, draft: values } = draft.values;
  return documentId ? { values, recordId: documentId, wasSubmitted: true } : draft;
}

/** Restores one user's drafts: input that is not saved yet, and must outlive the process. */
export async function restoreDraftStore(storage) {
  const runExclusively = createSerialRunner();
  /** @type {Map<string, Draft>} */
  const drafts = new Map();
  for (const draftKey of await storage.getAllKeys()) {
    const { version, ...draft } = JSON.parse(await storage.getItem(draftKey)) ?? {};
    if (version === FORMAT_VERSION) drafts.set(draftKey, migrateDraft(draft));
  }

  function writeDraft(draftKey, draft) {
    return draft
      ? storage.setItem(draftKey, JSON.stringify({ version: FORMAT_VERSION, ...draft }))
      : storage.removeItem(draftKey);
  }

  /** A null `draft` deletes it. It never rejects: the form still holds the input. */
  async function setDraft(draftKey, draft) {
    if (!draft && !drafts.get(draftKey)) return;
    drafts.set(draftKey, draft);
    await runExclusively(() => writeDraft(draftKey, draft)).catch(() => undefined);
  }

  /** Deletes each draft whose `recordId` is one of `recordIds`. */
  async function deleteRecordDrafts(recordIds) {
    for (const [draftKey, draft] of drafts) {
      if (draft?.recordId && recordIds.includes(draft.recordId)) await setDraft(draftKey, null);
    }
  }

  return { getDraft: (draftKey) => drafts.get(draftKey), setDraft, deleteRecordDrafts };
}
