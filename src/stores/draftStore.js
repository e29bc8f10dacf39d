import { createSerialRunner } from '../utils/serialRunner';

const FORMAT_VERSION = 1;

/** Restores one user's drafts: input that is not saved yet, and must outlive the process. */
export async function restoreDraftStore(storage) {
  const runExclusively = createSerialRunner();
  const drafts = new Map();
  for (const draftKey of await storage.getAllKeys()) {
    const storedDraft = JSON.parse(await storage.getItem(draftKey));
    if (storedDraft?.version === FORMAT_VERSION) drafts.set(draftKey, storedDraft.values);
  }

  function writeDraft(draftKey, values) {
    return values
      ? storage.setItem(draftKey, JSON.stringify({ version: FORMAT_VERSION, values }))
      : storage.removeItem(draftKey);
  }

  return {
    getDraft: (draftKey) => drafts.get(draftKey),

    /** Null `values` delete the draft. It never rejects: the form still holds the input. */
    async setDraft(draftKey, values) {
      if (!values && !drafts.get(draftKey)) return;
      drafts.set(draftKey, values);
      await runExclusively(() => writeDraft(draftKey, values)).catch(() => undefined);
    },
  };
}
