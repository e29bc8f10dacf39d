import pick from 'lodash/pick';

import { formatDecimalInput } from '../../../../utils/formatNumbers';
import { isPaidByDefault } from '../../../../utils/invoices';

export const LINE_VALUE_FIELDS = [
  'name',
  'unit',
  'qty',
  'unitNet',
  'unitGross',
  'vatRate',
  'productId',
];
const LINE_FIELDS = [...LINE_VALUE_FIELDS, 'orderLineId'];

/** `key` identifies the line in the form. It must stay unique when a stored draft is restored. */
export function buildFormLine(line, key) {
  return { ...pick(line, LINE_FIELDS), key };
}

export function getNewInvoiceValues({ type, customer = null, billing, defaultPriceMode }) {
  const paymentMethod = type === 'receipt' ? 'cash' : 'transfer';
  return {
    customer: billing ? { id: billing.customerId, name: billing.customerName } : customer,
    priceMode: billing?.priceMode ?? defaultPriceMode,
    lines: billing?.lines.map((line, index) => buildFormLine(line, index)) ?? [],
    advanceGross: '',
    paymentMethod,
    isPaidNow: isPaidByDefault({ type, paymentMethod }),
    issueDate: null,
    saleDate: null,
    dueDate: null,
    notes: '',
  };
}

/** A date that the user did not choose stays null, so that it follows the day of issue. */
export function getDraftValues(draft) {
  return {
    customer: draft.customerId && { id: draft.customerId, name: draft.customerName },
    priceMode: draft.priceMode,
    lines: draft.lines.map((line, index) => buildFormLine(line, index)),
    advanceGross: formatDecimalInput(draft.totalGross),
    paymentMethod: draft.paymentMethod,
    isPaidNow: isPaidByDefault(draft),
    issueDate: draft.requestedIssueDate,
    saleDate: draft.requestedSaleDate,
    dueDate: draft.requestedDueDate,
    notes: draft.notes ?? '',
  };
}

/** Returns the request fields for all or some `values`. `kind` comes from `getInvoiceKind`. */
export function buildInvoiceFields(values, kind) {
  const fields = pick(values, [
    'priceMode',
    'paymentMethod',
    'issueDate',
    'saleDate',
    'dueDate',
    'notes',
  ]);
  if ('customer' in values) fields.customerId = values.customer?.id ?? null;
  if (kind === 'advance') return { ...fields, advanceGross: values.advanceGross };
  if (kind === 'receiptInvoice') return fields;
  return { ...fields, lines: values.lines?.map((line) => pick(line, LINE_FIELDS)) };
}
