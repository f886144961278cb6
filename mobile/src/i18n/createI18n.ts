// Hermes lacks Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@vakta/core';
import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { sv } from './locales/sv';

const DEFAULT_LANGUAGE = 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first supported language of `languageCodes`, which are in order of preference. */
export function findSupportedLanguage(languageCodes: readonly (string | null)[]): Language {
  const isSupported = (code: unknown): code is Language => LANGUAGES.includes(code as Language);
  return languageCodes.find(isSupported) ?? DEFAULT_LANGUAGE;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: en }, sv: { translation: sv }, de: { translation: de } },
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // Every output is plain text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
