import { MAX_MESSAGE_BYTES } from '@vakta/core';
import fc from 'fast-check';

const PLACEHOLDER = '<placeholder>';
/** PostgreSQL rejects the first in text and the others in jsonb. */
const UNSTORABLE_CHARACTERS = ['\u0000', '\ud800', '\udc00'];

export const INHERITED_KEYS = [
  'constructor',
  '__proto__',
  'toString',
  'valueOf',
  'toJSON',
  'length',
];

export const textArbitrary = fc.oneof(
  fc.constantFrom(
    ...UNSTORABLE_CHARACTERS,
    ...INHERITED_KEYS,
    ...[
      '',
      ' ',
      '\u202e',
      '\r\n',
      "'; --",
      '%s%',
      '\\',
      '{{name}} $t(names)',
      '${path}',
      '$&',
      'NaN',
    ],
    ...['9'.repeat(400), 'a'.repeat(3000), '😀'.repeat(30), '\ufdfa'.repeat(60)],
    ...[
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
      '9999-12-31T23:59:59Z',
      '2030-02-30T00:00Z',
      '24:60',
    ],
    ...['00000000-0000-0000-0000-000000000000', 'g0000000-0000-0000-0000-00000000000'],
  ),
  fc.oneof(fc.uuid(), fc.string({ unit: 'binary' }), fc.integer().map(String)),
);

/** JSON texts, because JSON.stringify can produce neither 1e999 nor the deepest nesting. */
const jsonTextArbitrary = fc.oneof(
  textArbitrary.map((text) => JSON.stringify(text)),
  fc.constantFrom(
    ...[
      '-1',
      '-0',
      '0.5',
      '32768',
      '2147483648',
      '9007199254740991',
      '1e21',
      '1e308',
      '5e-324',
      '1e999',
      '-1e999',
    ],
  ),
  fc.constantFrom(
    ...['null', 'true', '[]', '{}', '[null]', '[[]]', '[{}]', '"[1]"', '"{}"'],
    ...INHERITED_KEYS.map((key) => `{"${key}":{"${key}":null}}`),
    ...[200, 20_000].map((length) => JSON.stringify(Array(length).fill(1))),
    `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
    `${'{"a":'.repeat(9000)}1${'}'.repeat(9000)}`,
  ),
  fc.json({ maxDepth: 2 }),
);

/** The path of `value` itself and of everything in it. */
function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.entries(value).flatMap(([key, item]) => listPaths(item, [...path, key]))];
}

/** Serializes `value` with `createJson(item)` in place of the item at `path`. */
function replaceItem(value, path, createJson) {
  const root = { value: structuredClone(value) };
  const keys = ['value', ...path];
  const lastKey = keys.pop();
  const parent = keys.reduce((item, key) => item[key], root);
  const json = createJson(parent[lastKey]);
  parent[lastKey] = json && PLACEHOLDER;
  return JSON.stringify(root.value)?.replace(`"${PLACEHOLDER}"`, () => json) ?? '';
}

/** Returns the text of `value` after `mutation`. */
export function applyJsonMutation(value, { type, path, key, json, suffix, length }) {
  if (type === 'truncate') return JSON.stringify(value).slice(0, length);
  if (type === 'pad') return JSON.stringify(value).padEnd(MAX_MESSAGE_BYTES + 1);
  return replaceItem(value, path, (item) => {
    if (type === 'append') return JSON.stringify(`${item}${suffix}`);
    if (type === 'addKey') return replaceItem({ ...item, [key]: 0 }, [key], () => json);
    return json;
  });
}

/** Changes one item of the valid `value`, so that every other field passes its validation. */
export function createMutationArbitrary(value) {
  const path = fc.constantFrom(...listPaths(value));
  const createCase = (weight, type, fields) => ({
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  });
  return fc.oneof(
    createCase(12, 'replace', { path, json: jsonTextArbitrary }),
    createCase(2, 'append', { path, suffix: textArbitrary }),
    createCase(2, 'addKey', {
      path,
      key: fc.constantFrom(...INHERITED_KEYS, ...UNSTORABLE_CHARACTERS),
      json: jsonTextArbitrary,
    }),
    createCase(2, 'remove', { path }),
    createCase(1, 'truncate', { length: fc.integer({ min: 1, max: 40 }) }),
  );
}

/** The mutations that every item of `value` gets, whatever the seed. */
export function listFixedMutations(value) {
  return listPaths(value).flatMap((path) => [
    { type: 'append', path, suffix: '\u0000' },
    { type: 'append', path, suffix: '\ud800' },
    { type: 'replace', path, json: '9007199254740991' },
    { type: 'replace', path, json: 'null' },
  ]);
}
