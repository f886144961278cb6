import { createInstance } from 'i18next';
import type { Language } from '../schemas/accounts';
import { de } from './locales/de';
import { en } from './locales/en';
import { sv } from './locales/sv';
import type { Placeholder } from './translation';

type CatalogEntry<Node, Prefix extends string = ''> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? { key: `${Prefix}${Key}`; placeholder: Placeholder<Node[Key]> }
    : CatalogEntry<Node[Key], `${Prefix}${Key}.`>;
}[keyof Node & string];

type PlaceholderByKey = {
  [Entry in CatalogEntry<typeof en> as Entry['key']]: Entry['placeholder'];
};

/** Requires a value for each placeholder of `key`. i18next's global key types belong to the app. */
export type Translator = <Key extends keyof PlaceholderByKey>(
  key: Key,
  ...values: [PlaceholderByKey[Key]] extends [never]
    ? []
    : [Record<PlaceholderByKey[Key], string | number>]
) => string;

/** The names of roles, device kinds and other enumerations, which the app's catalog includes. */
export const NAME_TRANSLATIONS = { en: en.names, sv: sv.names, de: de.names };

const catalog = createInstance();
void catalog.init({
  resources: { en: { translation: en }, sv: { translation: sv }, de: { translation: de } },
  lng: 'en',
  initAsync: false,
  // Every output is plain text.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): Translator {
  // The catalog has no plurals, nesting or missing keys, whose handling is most of the cost of `t`.
  return (key, ...[values]) => {
    const template = catalog.getResource(language, 'translation', key) as string;
    return values
      ? catalog.services.interpolator.interpolate(template, values, language, {})
      : template;
  };
}
