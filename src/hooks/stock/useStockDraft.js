import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { useEffect, useMemo, useRef, useState } from 'react';

import {
  createStockDocument,
  getStockDocument,
  postStockDocument,
  updateStockDocument,
} from '../../services/api/stockDocuments';
import { getChangedFields } from '../../utils/formValues';
import {
  createDraft,
  removeLine,
  serializeDraft,
  stepLine,
  upsertLine,
} from '../../utils/stockDrafts';
import { useDraft } from '../common/useDraft';
import { useRecordId } from '../common/useRecordId';
import { useStockDocumentMutation } from './useStockDocuments';

/** A new document that opens with lines comes from a shortage, and must not restore other lines. */
function getDraftKey({ id, type, lines }) {
  return id || !lines ? `stockDocument:${id ?? type}` : null;
}

/**
 * The state of the editor of `document`, which is new if it has no `id`.
 * Unsaved changes are stored on the phone, and restored when the editor opens again.
 * `submission.mutate({ isPosting, confirmedLevels })` saves the draft and optionally posts it.
 */
export function useStockDraft(document) {
  const { restoredDraft, isRestored, storeDraft } = useDraft(getDraftKey(document));
  const newDocumentId = useRecordId();
  const documentId = document.id ?? restoredDraft?.documentId ?? newDocumentId;
  const [savedDraft, setSavedDraft] = useState(() => createDraft(document));
  const [draft, setDraft] = useState(restoredDraft?.draft ?? savedDraft);
  const isDirty = draft !== savedDraft;
  // The create of a restored draft may have been sent before the app was terminated.
  const createAttemptCountRef = useRef(isRestored ? 1 : 0);
  // The fields that the server is known to hold; null until the document is known to exist.
  const savedFieldsRef = useRef(null);

  useEffect(() => {
    storeDraft(isDirty ? { documentId, draft } : null);
  }, [storeDraft, isDirty, documentId, draft]);

  // A request whose response is lost may have been applied, so its fields count as unknown.
  async function saveDraft() {
    const fields = serializeDraft(draft);
    if (document.id) savedFieldsRef.current ??= serializeDraft(savedDraft);
    if (!savedFieldsRef.current) {
      createAttemptCountRef.current += 1;
      await createStockDocument({ ...fields, id: documentId, type: draft.type });
      savedFieldsRef.current = createAttemptCountRef.current === 1 ? fields : {};
    }
    const changes = getChangedFields(fields, savedFieldsRef.current);
    if (!isEmpty(changes)) {
      savedFieldsRef.current = omit(savedFieldsRef.current, Object.keys(changes));
      await updateStockDocument(documentId, changes);
      savedFieldsRef.current = fields;
    }
    setSavedDraft(draft);
  }

  const submission = useStockDocumentMutation(async ({ isPosting, confirmedLevels }) => {
    await saveDraft();
    return isPosting
      ? postStockDocument(documentId, confirmedLevels)
      : getStockDocument(documentId);
  });

  const actions = useMemo(
    () => ({
      changeFields: (changes) => setDraft((current) => ({ ...current, ...changes })),
      upsertLine: (line) => setDraft((current) => upsertLine(current, line)),
      removeLine: (line) => setDraft((current) => removeLine(current, line)),
      stepLine: (line, delta) => setDraft((current) => stepLine(current, line, delta)),
    }),
    [],
  );

  return { draft, isDirty, isRestored, actions, submission, discardDraft: () => storeDraft(null) };
}
