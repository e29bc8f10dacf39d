import times from 'lodash/times';

import { countSmsParts, isGsmText, MAX_SMS_PART_COUNT } from '../../src/utils/sms';
import vectors from '../../test-vectors/sms.json';

test.each(vectors.partCounts)(
  '$repeatCount × $text takes $expected parts',
  ({ text, repeatCount, expected }) => {
    expect(countSmsParts(text.repeat(repeatCount))).toBe(expected);
  },
);

test("the GSM alphabet equals the server's", () => {
  const characters = times(0x10000, (codeUnit) => String.fromCharCode(codeUnit));

  expect(characters.filter(isGsmText)).toEqual([...vectors.gsmAlphabet].sort());
});

test("the part limit equals the server's", () => {
  expect(MAX_SMS_PART_COUNT).toBe(vectors.maxPartCount);
});
