import groupBy from 'lodash/groupBy';

import { i18n } from '../../../i18n';
import { getFieldErrorMessage } from '../../../utils/errorMessages';

function getFieldName(field) {
  return i18n.t(`imports:fields.${field}`);
}

function describeProblem({ code, columnName, field, value, otherRowNumber }) {
  const message = i18n.t(`imports:problems.${code}`, {
    otherRowNumber,
    defaultValue: getFieldErrorMessage(code),
  });
  const quotedValue = value && i18n.t('imports:quotedValue', { value });
  const subject = [columnName ?? (field && getFieldName(field)), quotedValue]
    .filter(Boolean)
    .join(' ');
  return subject ? `${subject}: ${message}` : message;
}

function describeChange({ field, oldValue, newValue }) {
  return `${getFieldName(field)}: ${oldValue ?? '–'} → ${newValue}`;
}

/** Returns the `{ rowNumber, label, details }` of an import `result` for an outcome, or "warning". */
export function listImportRows(result, category) {
  if (category === 'warning') {
    return Object.entries(groupBy(result.warnings, 'rowNumber')).map(([rowNumber, warnings]) => ({
      rowNumber,
      details: warnings.map(describeProblem),
    }));
  }
  const errorsByRowNumber = groupBy(result.errors, 'rowNumber');
  return result.rows
    .filter(({ outcome }) => outcome === category)
    .map(({ rowNumber, label, changes }) => ({
      rowNumber,
      label,
      details: [
        ...changes.map(describeChange),
        ...(errorsByRowNumber[rowNumber] ?? []).map(describeProblem),
      ],
    }));
}
