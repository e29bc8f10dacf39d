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
import { useSubmitAttempts } from '../common/useSubmitAttempts';
import { useStockDocumentMutation } from './useStockDocuments';

const MERGE_RULES = { linkedFields: [['warehouseId', 'targetWarehouseId', 'lines']] };

/** A new document that opens with lines comes from a shortage, and must not restore other lines. */
export function getStockDraftKey({ id, type, lines }) {
  return id || !lines ? `stockDocument:${id ?? type}` : null;
}

/**
 * The state of the editor of `document`, which is new if it has no `id`.
 * Unsaved changes are stored on the phone, and restored when the editor opens again.
 * `submitDocument({ isPosting, confirmedLevels })` saves the draft and optionally posts it.
 */
export function useStockDraft(document) {
  const isNew = !document.id;
  const [savedDraft, setSavedDraft] = useState(() => createDraft(document));
  const storedDraft = useDraft(
    getStockDraftKey(document),
    isNew ? undefined : savedDraft,
    MERGE_RULES,
  );
  const { isRestored, restoredValues, storeDraft, restoredAttempt, storeAttempt } = storedDraft;
  const { selectSaveTarget, runAttempt } = useSubmitAttempts({
    restoredAttempt,
    storeAttempt,
    isOnlineCreate: isNew,
  });
  const [draft, setDraft] = useState(() =>
    isRestored ? { ...savedDraft, ...restoredValues } : savedDraft,
  );
  const isDirty = draft !== savedDraft;
  const createdIdRef = useRef(null);
  // The fields that the server is known to hold; null until the document is known to exist.
  const savedFieldsRef = useRef(null);

  useEffect(() => {
    storeDraft(isDirty ? draft : null);
  }, [storeDraft, isDirty, draft]);

  // A request whose response is lost may have been applied, so its fields count as unknown.
  async function saveDraft(documentId, isRetry) {
    const fields = serializeDraft(draft);
    if (!isNew) savedFieldsRef.current ??= serializeDraft(savedDraft);
    if (isNew && createdIdRef.current !== documentId) {
      await createStockDocument({ ...fields, id: documentId, type: draft.type });
      createdIdRef.current = documentId;
      savedFieldsRef.current = isRetry ? {} : fields;
    }
    const changes = getChangedFields(fields, savedFieldsRef.current);
    if (!isEmpty(changes)) {
      savedFieldsRef.current = omit(savedFieldsRef.current, Object.keys(changes));
      await updateStockDocument(documentId, changes);
      savedFieldsRef.current = fields;
    }
    setSavedDraft(draft);
  }

  const submission = useStockDocumentMutation(({ isPosting, confirmedLevels }) =>
    runAttempt(draft, async ({ recordId, isRetry, markSaved }) => {
      const documentId = document.id ?? recordId;
      await saveDraft(documentId, isRetry);
      markSaved();
      return isPosting
        ? postStockDocument(documentId, confirmedLevels)
        : getStockDocument(documentId);
    }),
  );

  async function submitDocument(options) {
    if (await selectSaveTarget(draft)) submission.mutate(options);
  }

  const actions = useMemo(
    () => ({
      changeFields: (changes) => setDraft((current) => ({ ...current, ...changes })),
      upsertLine: (line) => setDraft((current) => upsertLine(current, line)),
      removeLine: (line) => setDraft((current) => removeLine(current, line)),
      stepLine: (line, delta) => setDraft((current) => stepLine(current, line, delta)),
    }),
    [],
  );

  return {
    draft,
    isDirty,
    restoration: storedDraft.restoration,
    restoreConflictingValues: () => actions.changeFields(storedDraft.takeConflictingValues()),
    actions,
    submission,
    submitDocument,
    discardDraft: () => storeDraft(null),
  };
}
