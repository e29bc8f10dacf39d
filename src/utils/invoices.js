import Big from 'big.js';

import { addDaysToDate, getBusinessDate, getToday } from './dates';
import { formatMoney, formatQuantity, formatVatRate } from './formatNumbers';
import { calculateLineAmounts, calculateTotals, getUnitPrice, sumMoney } from './money';
import { joinDetails } from './text';

export function isDraft(invoice) {
  return invoice.status === 'draft';
}

/** Returns the key under `invoices:types` that names `invoice`. */
export function getInvoiceKind({ type, isFinal, receiptId }) {
  if (type !== 'invoice') return type;
  if (receiptId) return 'receiptInvoice';
  return isFinal ? 'final' : type;
}

function isImmediatePayment(paymentMethod) {
  return paymentMethod !== 'transfer';
}

/** An advance invoice documents money that has already been received. */
export function isPaidByDefault({ type, paymentMethod }) {
  return type === 'advance' || isImmediatePayment(paymentMethod);
}

/** Returns the `saleDate` and `dueDate` that the server gives a document that requests none. */
export function getDefaultDates(values, { type, orderFinishedAt, paymentTermDays }) {
  const issueDate = values.issueDate ?? getToday();
  const isDatedByIssue = ['advance', 'receipt'].includes(type);
  return {
    saleDate: orderFinishedAt && !isDatedByIssue ? getBusinessDate(orderFinishedAt) : issueDate,
    dueDate: isImmediatePayment(values.paymentMethod)
      ? issueDate
      : addDaysToDate(issueDate, paymentTermDays),
  };
}

export function formatLinePrice(line) {
  return joinDetails(
    `${formatQuantity(line.qty)} ${line.unit} × ${formatMoney(getUnitPrice(line))}`,
    formatVatRate(line.vatRate),
  );
}

export function negateAmounts({ net, vat, gross }) {
  const negateMoney = (amount) => Big(0).minus(amount).toFixed(2);
  return { net: negateMoney(net), vat: negateMoney(vat), gross: negateMoney(gross) };
}

/** Sums `lines`, minus `deductions`: an order's advances, or the lines before a correction. */
export function calculateInvoiceTotals(lines, priceMode, deductions) {
  return calculateTotals([
    ...lines.map((line) => calculateLineAmounts(line, priceMode)),
    ...deductions.map(negateAmounts),
  ]);
}

export function hasUninvoicedLines(order) {
  return order.lines.some(({ qty, invoicedQty }) => Big(qty).gt(invoicedQty ?? 0));
}

/** Whether an order's `invoices` include advances that wait for a final invoice. */
export function hasOpenAdvances(invoices) {
  const deductedIds = invoices.filter(({ isDeducted }) => isDeducted).map(({ id }) => id);
  const openDocuments = invoices
    .filter((invoice) => invoice.baseType === 'advance' && !isDraft(invoice))
    .filter(({ id, correctsId }) => !deductedIds.includes(correctsId ?? id));
  return Big(sumMoney(openDocuments.map(({ totalGross }) => totalGross))).gt(0);
}
