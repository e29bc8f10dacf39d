import { addDaysToDate, getToday } from '../../../utils/dates';
import { formatDecimalInput } from '../../../utils/formatNumbers';
import { getInitialValues } from '../../../utils/formValues';
import { calculatePurchaseVatAmounts, sumVatAmounts } from '../../../utils/payables';

const DEFAULT_PAYMENT_TERM_DAYS = 14;
const DEFAULT_VALUES = {
  stockDocumentId: null,
  docNumber: '',
  category: '',
  note: '',
  ksefNumber: '',
  ksefMarker: null,
  receivedDate: null,
  requestedDeductionDate: null,
  isFixedAsset: false,
};

export function formatVatAmountInput({ vatRate, net, vat }) {
  return { vatRate, net: formatDecimalInput(net), vat: formatDecimalInput(vat) };
}

/** Returns the payable's fields that a PZ suggests. In a VAT-exempt company its costs are gross. */
export function getStockDocumentFields(document, isVatExempt) {
  const vatAmounts = isVatExempt ? [] : calculatePurchaseVatAmounts(document.lines);
  return {
    stockDocumentId: document.id,
    stockDocumentNumber: document.number,
    supplierId: document.supplierId,
    supplierName: document.supplierName,
    docNumber: document.referenceNumber,
    issueDate: document.date,
    gross: isVatExempt ? document.totalValue : sumVatAmounts(vatAmounts),
    vatAmounts,
  };
}

/** `fields` is a payable, or as much of one as is known. */
export function buildFormValues(fields, isVatExempt) {
  const issueDate = fields.issueDate ?? getToday();
  return {
    ...getInitialValues(DEFAULT_VALUES, fields),
    supplier: fields.supplierId ? { id: fields.supplierId, name: fields.supplierName } : null,
    issueDate,
    dueDate: fields.dueDate ?? addDaysToDate(issueDate, DEFAULT_PAYMENT_TERM_DAYS),
    gross: formatDecimalInput(fields.gross),
    vatAmounts: (fields.vatAmounts ?? []).map(formatVatAmountInput),
    deductionPct: formatDecimalInput(fields.deductionPct ?? (isVatExempt ? '0' : '100')),
  };
}

export function buildRequestBody({ supplier, ...values }) {
  return { ...values, supplierId: supplier?.id };
}
