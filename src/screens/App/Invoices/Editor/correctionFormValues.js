import Big from 'big.js';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';

import { formatDecimalInput } from '../../../../utils/formatNumbers';
import { calculateInvoiceTotals } from '../../../../utils/invoices';
import { getUnitPrice, parseDecimal, sumMoney } from '../../../../utils/money';
import { CORRECTABLE_BUYER_FIELDS } from '../../../../validation/invoices';
import { buildFormLine, LINE_VALUE_FIELDS } from './invoiceFormValues';

const EMPTY_CORRECTION = {
  correctionReason: '',
  lines: [],
  totalGross: '0',
  isErrorCorrection: false,
  requestedIssueDate: null,
};

/** Whether a form line is added, or differs from `before`, its values before this correction. */
export function isLineChanged({ before, ...line }) {
  return (
    !before ||
    ['name', 'unit', 'vatRate'].some((fieldName) => line[fieldName] !== before[fieldName]) ||
    !Big(line.qty).eq(before.qty) ||
    !Big(getUnitPrice(line)).eq(getUnitPrice(before))
  );
}

function mergeLines(currentLines, correctionLines) {
  const changesByLineId = keyBy(correctionLines, 'correctsLineId');
  return [
    ...currentLines.map((before) => ({
      ...buildFormLine(changesByLineId[before.id]?.after ?? before, before.id),
      before,
    })),
    ...correctionLines
      .filter((line) => !line.correctsLineId)
      .map((line, index) => buildFormLine(line, index)),
  ];
}

/** `invoice` is the document to correct, or its draft correction. */
export function getCorrectionValues(invoice) {
  const correction = invoice.type === 'correction' ? invoice : EMPTY_CORRECTION;
  return {
    reason: correction.correctionReason,
    lines: invoice.baseType === 'advance' ? [] : mergeLines(invoice.currentLines, correction.lines),
    advanceGross: formatDecimalInput(sumMoney([invoice.currentGross, correction.totalGross])),
    correctsBuyer: Boolean(correction.previousBuyer),
    buyer: pick(correction.buyer ?? invoice.currentBuyer, CORRECTABLE_BUYER_FIELDS),
    isErrorCorrection: correction.isErrorCorrection,
    issueDate: correction.requestedIssueDate,
    notes: correction.notes ?? '',
  };
}

/** Returns the totals by which the form's values change the document. An advance has only a gross. */
export function calculateDifference(
  { lines, advanceGross },
  { baseType, priceMode, currentGross },
) {
  if (baseType === 'advance') {
    const newGross = Big(parseDecimal(advanceGross) ?? currentGross);
    return { totalGross: newGross.minus(currentGross).toFixed(2) };
  }
  const changedLines = lines.filter(isLineChanged);
  const previousLines = changedLines.flatMap((line) => line.before ?? []);
  return calculateInvoiceTotals(changedLines, priceMode, previousLines);
}

export function buildCorrectionFields(values, baseType) {
  return {
    ...pick(values, ['reason', 'isErrorCorrection', 'issueDate', 'notes']),
    buyer: values.correctsBuyer ? values.buyer : null,
    advanceGross: baseType === 'advance' ? values.advanceGross : null,
    lines: values.lines
      .filter(isLineChanged)
      .map((line) => ({ ...pick(line, LINE_VALUE_FIELDS), correctsLineId: line.before?.id })),
  };
}
