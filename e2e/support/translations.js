import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

import { ROOT_DIRECTORY } from '../../dev/stack';

const LOCALES_DIRECTORY = path.join(ROOT_DIRECTORY, 'src', 'i18n', 'locales');
// Matches "namespace:key.path", which is how a missing key renders, and an unfilled "{{variable}}".
const UNTRANSLATED_PATTERN = /\b[a-z][A-Za-z]*:[a-z][\w.]*|\{\{.*?\}\}/g;

/** Returns an i18next `t` function over the app's texts in `language`. A missing key throws. */
export function createTranslator(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const namespaces = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [path.parse(fileName).name, require(path.join(directory, fileName))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    fallbackNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The translation key "${key}" is missing in "${language}".`);
    },
  });
  return i18n.t;
}

export async function findUntranslatedKeys(page) {
  const textAndLabels = await page.evaluate(() => [
    document.body.innerText,
    ...Array.from(document.querySelectorAll('[aria-label]'), (element) => element.ariaLabel),
    ...Array.from(document.querySelectorAll('[placeholder]'), (element) => element.placeholder),
  ]);
  return textAndLabels.join('\n').match(UNTRANSLATED_PATTERN) ?? [];
}
