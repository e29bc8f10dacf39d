import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const NIP_PATTERN = /^[1-9](\d[1-9]|[1-9]\d)\d{7}$/;
const NIP_WEIGHTS = [6, 5, 7, 2, 3, 4, 5, 6, 7];

/** Returns the ten digits of a valid NIP in `text`, or null. */
export function parseNip(text) {
  const digits = text.replace(/[\s-]/g, '').replace(/^PL/i, '');
  if (!NIP_PATTERN.test(digits)) return null;
  const weightedSum = NIP_WEIGHTS.reduce((sum, weight, index) => sum + weight * digits[index], 0);
  return weightedSum % 11 === Number(digits[9]) ? digits : null;
}

export function formatNip(nip) {
  return nip.replace(/^(\d{3})(\d{3})(\d{2})(\d{2})$/, '$1-$2-$3-$4');
}

/** Returns a row's detail such as "NIP 123-456-32-18", or null without a `nip`. */
export function formatNipDetail(nip) {
  return nip ? `NIP ${formatNip(nip)}` : null;
}

/** Returns the E.164 form of a valid phone number in `text`, or null. */
export function parsePhone(text) {
  const phoneNumber = parsePhoneNumberFromString(text, 'PL');
  // `number` would drop an extension, which is also how a second number after a comma is parsed.
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone, 'PL')?.formatInternational() ?? phone;
}

export function formatAddress({ address, postalCode, city }) {
  const locality = [postalCode, city].filter(Boolean).join(' ');
  return [address, locality].filter(Boolean).join(', ');
}
