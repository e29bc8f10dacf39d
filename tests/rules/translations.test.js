import englishNamespaces from '../../src/i18n/locales/en';
import polishNamespaces from '../../src/i18n/locales/pl';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(texts) {
  return [...new Set(listKeys(texts).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

test('Polish and English have the same keys', () => {
  expect(listBaseKeys(polishNamespaces)).toEqual(listBaseKeys(englishNamespaces));
});

test.each(['errors', 'fieldErrors'])('no two namespaces define the same key in %s', (group) => {
  const codes = Object.values(polishNamespaces).flatMap((texts) => Object.keys(texts[group] ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('each Polish plural has all four forms', () => {
  const keys = listKeys(polishNamespaces);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      ['one', 'few', 'many', 'other'].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
