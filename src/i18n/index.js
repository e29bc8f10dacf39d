import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { enGB, pl, registerTranslation } from 'react-native-paper-dates';

import englishNamespaces from './locales/en';
import polishNamespaces from './locales/pl';

export const LANGUAGES = ['pl', 'en'];
export const NAMESPACES = Object.keys(englishNamespaces);

registerTranslation('pl', pl);
registerTranslation('en', enGB);

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: { pl: polishNamespaces, en: englishNamespaces },
  lng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  appendNamespaceToMissingKey: true,
  interpolation: { escapeValue: false },
});

/** `preference` is a language code, or "system" for the phone's first supported language. */
export function applyLanguage(preference) {
  const phoneLanguage = getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code));
  return i18n.changeLanguage(preference === 'system' ? (phoneLanguage ?? 'en') : preference);
}
