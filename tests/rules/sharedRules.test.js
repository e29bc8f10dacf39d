import { NEXT_STATUSES } from '../../src/constants/orders';
import { parseNip, parsePhone } from '../../src/utils/contactDetails';
import { calculateLineAmounts, parseDecimal } from '../../src/utils/money';
import { matchesSearch } from '../../src/utils/text';
import vectors from '../../test-vectors/rules.json';

test.each(vectors.lineAmounts)(
  '$qty × $unitPrice $priceMode at $vatRate',
  ({ qty, unitPrice, vatRate, priceMode, expected }) => {
    const line = { qty, unitNet: unitPrice, unitGross: unitPrice, vatRate };

    expect(calculateLineAmounts(line, priceMode)).toEqual(expected);
  },
);

test.each(vectors.decimals)('the decimal "$text" is $expected', ({ text, expected }) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(vectors.nips)('the NIP "$text" is $expected', ({ text, expected }) => {
  expect(parseNip(text)).toBe(expected);
});

test.each(vectors.phones)('the phone "$text" is $expected', ({ text, expected }) => {
  expect(parsePhone(text)).toBe(expected);
});

test.each(vectors.searches)('"$q" matching "$text" is $expected', ({ text, q, expected }) => {
  expect(matchesSearch([text], q)).toBe(expected);
});

test("the status flow equals the server's", () => {
  expect(NEXT_STATUSES).toEqual(vectors.nextStatuses);
});
