import { readdirSync, readFileSync } from 'node:fs';
import { de as coreDe } from '../../../core/src/i18n/locales/de';
import { sv as coreSv } from '../../../core/src/i18n/locales/sv';
import { de } from '../../../mobile/src/i18n/locales/de';
import { en } from '../../../mobile/src/i18n/locales/en';
import { sv } from '../../../mobile/src/i18n/locales/sv';

const SOURCE_DIRECTORY = 'mobile/src';

/** Returns a `[dottedKey, text]` pair for each text. */
function listEntries(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

test.each([
  // In Swedish alarm usage, "frånkopplad" means disarmed.
  ['offline', /frånkoppla/i, [sv, coreSv]],
  ['notis', /avisering/i, [sv, coreSv]],
  ['bekräfta', /verifier/i, [sv, coreSv]],
  ['Anlage', /system/i, [de, coreDe]],
  ['Handy', /(dieses|dein|andere) Telefon/i, [de, coreDe]],
  // "Notruf" is a call to the emergency services, which only the user can make.
  ['Hilferuf', /(?<!wähl.*den )Notruf/, [de, coreDe]],
])('uses the term "%s" and never %s', (_term, synonymPattern, catalogs) => {
  const hasSynonym = ([, text]) => synonymPattern.test(text.replace(/{{\w+}}/g, ''));
  expect(listEntries(catalogs).filter(hasSynonym)).toEqual([]);
});

test('the source refers to every key, literally or through a template', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(`${SOURCE_DIRECTORY}/${path}`, 'utf8'))
    .join('\n');
  const templatePatterns = [...source.matchAll(/`(\w+\.[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\$\{.*?\}/)
          .map((part) => part.replace(/\W/g, '\\$&'))
          .join('\\w+')}$`,
      ),
  );
  const isUsed = (key) =>
    source.includes(`'${key}'`) || templatePatterns.some((pattern) => pattern.test(key));
  const keys = listEntries(en).map(([key]) => key.replace(/_(one|other)$/, ''));
  // `names` belongs to core.
  expect(keys.filter((key) => !key.startsWith('names.') && !isUsed(key))).toEqual([]);
});
