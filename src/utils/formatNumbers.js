// Numbers are written the Polish way in both languages, as they are on the documents.
import Big from 'big.js';

const NO_BREAK_SPACE = '\u00A0';

function groupDigits(decimalText) {
  const [integerPart, fraction] = decimalText.replace('-', '−').split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  return fraction ? `${groupedPart},${fraction}` : groupedPart;
}

/** Writes two decimals, or up to four for a unit price that needs them. */
function padDecimals(amount) {
  const value = Big(amount);
  return value.eq(value.round(2)) ? value.toFixed(2) : value.toFixed();
}

export function formatAmount(amount) {
  return groupDigits(padDecimals(amount));
}

export function formatMoney(amount) {
  return `${formatAmount(amount)}${NO_BREAK_SPACE}zł`;
}

export function formatQuantity(quantity) {
  return groupDigits(Big(quantity).toFixed());
}

/** Returns the text that a form field starts with for a decimal `value`, which may be null. */
export function formatDecimalInput(value) {
  return String(value ?? '').replace('.', ',');
}

export function formatVatRate(vatRate) {
  return vatRate === 'zw' ? 'zw.' : `${vatRate}%`;
}

export function formatFileSize(byteCount) {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)}${NO_BREAK_SPACE}kB`;
  return `${groupDigits((byteCount / 1e6).toFixed(1))}${NO_BREAK_SPACE}MB`;
}
