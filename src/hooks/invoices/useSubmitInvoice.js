import { useQueryClient } from '@tanstack/react-query';
import Big from 'big.js';
import isEqual from 'lodash/isEqual';
import { useRef } from 'react';

import { ApiError } from '../../services/api/errors';
import {
  createCorrection,
  createInvoice,
  getInvoice,
  issueInvoice,
  replaceCorrection,
  updateInvoice,
} from '../../services/api/invoices';
import { createPayment } from '../../services/api/payments';
import { useRecordId } from '../common/useRecordId';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';
import { getInvoiceQueryKey } from './useInvoices';

/** The sale date of an advance is the day on which it was received. */
function getPaymentDate({ type, saleDate, issueDate }) {
  return type === 'advance' && saleDate < issueDate ? saleDate : issueDate;
}

async function payBalance(invoice, paymentId) {
  if (Big(invoice.balance).lte(0)) return invoice;
  try {
    await createPayment({
      id: paymentId,
      invoiceId: invoice.id,
      amount: invoice.balance,
      method: invoice.paymentMethod,
      date: getPaymentDate(invoice),
    });
    return await getInvoice(invoice.id);
  } catch (error) {
    throw new ApiError(error.status, {
      code: 'invoice_payment_unconfirmed',
      details: { number: invoice.number },
    });
  }
}

/**
 * Returns a function that saves a draft, then issues and pays it if asked to. After a failure or
 * a lost response it can be called again: each step has a fixed id, so none is applied twice.
 * Its `attempt` is the form's `SubmitAttempt`.
 */
function useSubmitDocument({ draftId, createDraft, updateDraft }) {
  const queryClient = useQueryClient();
  const syncRecords = useSyncRecords();
  const paymentId = useRecordId();
  const savedFieldsRef = useRef(null);

  async function saveDraft({ invoiceId, isRetry, fields, changedFields }) {
    if (!draftId) {
      const draft = await createDraft({ ...fields, id: invoiceId });
      if (!isRetry) return draft;
    }
    return updateDraft(invoiceId, isRetry ? fields : changedFields);
  }

  // All fields are sent, so the issued document is the one that the user saw.
  async function saveAndIssueDraft({ invoiceId, isRetry, markSaved, fields }) {
    try {
      await saveDraft({ invoiceId, isRetry, fields, changedFields: fields });
      savedFieldsRef.current = fields;
      markSaved();
    } catch (error) {
      const isIssuedByEarlierAttempt =
        error.code === 'invoice_already_issued' && isEqual(fields, savedFieldsRef.current);
      if (!isIssuedByEarlierAttempt) throw error;
    }
    return issueInvoice(invoiceId);
  }

  return useServerMutation({
    entities: ['invoice', 'order', 'payment'],
    async mutationFn({ attempt, fields, changedFields = fields, isIssuing, isPaidNow }) {
      const { recordId, isRetry, markSaved } = attempt;
      const invoiceId = draftId ?? recordId;
      await syncRecords(fields.customerId);
      if (!isIssuing) return saveDraft({ invoiceId, isRetry, fields, changedFields });
      const invoice = await saveAndIssueDraft({ invoiceId, isRetry, markSaved, fields });
      return isPaidNow ? payBalance(invoice, paymentId) : invoice;
    },
    onSuccess: (invoice) => queryClient.setQueryData(getInvoiceQueryKey(invoice.id), invoice),
  }).mutateAsync;
}

export function useSubmitInvoice({ draftId, type, orderId }) {
  return useSubmitDocument({
    draftId,
    createDraft: (fields) => createInvoice({ ...fields, type, orderId }),
    updateDraft: updateInvoice,
  });
}

export function useSubmitCorrection({ draftId, originalId }) {
  return useSubmitDocument({
    draftId,
    createDraft: (fields) => createCorrection(originalId, fields),
    updateDraft: replaceCorrection,
  });
}
