import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { useMemo, useRef, useState } from 'react';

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
import { useRecordId } from '../common/useRecordId';
import { useStockDocumentMutation } from './useStockDocuments';

/**
 * The state of the editor of `document`, which is new if it has no `id`.
 * `submission.mutate({ isPosting, confirmedLevels })` saves the draft and optionally posts it.
 */
export function useStockDraft(document) {
  const newDocumentId = useRecordId();
  const documentId = document.id ?? newDocumentId;
  const [draft, setDraft] = useState(() => createDraft(document));
  const [savedDraft, setSavedDraft] = useState(draft);
  const createAttemptCountRef = useRef(0);
  // The fields that the server is known to hold; null until the document is known to exist.
  const savedFieldsRef = useRef(null);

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

  return { draft, isDirty: draft !== savedDraft, actions, submission };
}
