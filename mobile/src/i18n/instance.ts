// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './de';
import { en } from './en';

export const languages = ['de', 'en'] as const;
export type Language = (typeof languages)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof de;
  }
}

/** Returns the first of the device's preferred languages that the app has, or else English. */
export function getDeviceLanguage(): Language {
  const preferredLanguages = getLocales().flatMap(({ languageCode }) =>
    languages.filter((language) => language === languageCode),
  );
  return preferredLanguages[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { de, en },
  lng: getDeviceLanguage(),
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
