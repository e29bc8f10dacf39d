// SMS encoding after GSM 03.38. `test-vectors/sms.json` keeps it in agreement with the server's.
import sum from 'lodash/sum';

export const MAX_SMS_PART_COUNT = 10;

const GSM_BASIC_PATTERN =
  /[A-Za-z0-9 \n\r!"#$%&'()*+,\-./:;<=>?@_£¥¤§¡¿èéùìòàäöñüåæßÇØøÅÆÉÄÖÑÜΔΦΓΛΩΠΨΣΘΞ]/;
// Each of these takes two septets.
const GSM_EXTENSION_PATTERN = /[\f^{}\\[~\]|€]/;

const GSM_ENCODING = {
  singlePartCapacity: 160,
  concatenatedPartCapacity: 153,
  getSize: (character) => (GSM_EXTENSION_PATTERN.test(character) ? 2 : 1),
};
const UCS2_ENCODING = {
  singlePartCapacity: 70,
  concatenatedPartCapacity: 67,
  getSize: (character) => character.length,
};

export function isGsmText(text) {
  return [...text].every(
    (character) => GSM_BASIC_PATTERN.test(character) || GSM_EXTENSION_PATTERN.test(character),
  );
}

/** One character outside the GSM alphabet, such as "ł", makes the whole `text` UCS-2. */
export function countSmsParts(text) {
  const encoding = isGsmText(text) ? GSM_ENCODING : UCS2_ENCODING;
  const sizes = [...text].map(encoding.getSize);
  if (sum(sizes) <= encoding.singlePartCapacity) return 1;

  let partCount = 1;
  let partSize = 0;
  for (const size of sizes) {
    // A character of two units is never split between parts.
    if (partSize + size > encoding.concatenatedPartCapacity) {
      partCount += 1;
      partSize = 0;
    }
    partSize += size;
  }
  return partCount;
}
