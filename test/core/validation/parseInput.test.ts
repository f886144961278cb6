import {
  parseInput,
  signUpSchema,
  updateSystemSchema,
  updateUserSchema,
  VaktaError,
  verificationConfirmSchema,
} from '@vakta/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catchError } from '../../support/catchError';

const getRefusal = (schema, input) => catchError(() => parseInput(schema, input));

test('names every invalid field and never repeats a password', () => {
  const { details, message } = getRefusal(signUpSchema, { email: 'anna', password: ['hunter2'] });
  expect(details.fields.map(({ field, rule }) => [field, rule])).toEqual([
    ['name', 'required'],
    ['email', 'email'],
    ['password', 'invalid'],
  ]);
  expect(message).not.toContain('hunter2');
});

test('reports the bounds and the received value of a number', () => {
  expect(getRefusal(updateSystemSchema, { homeRadiusM: 99 }).message).toBe(
    'homeRadiusM must be an integer from 100 to 2000; received 99',
  );
});

test('keeps the spaces of a password', () => {
  const input = { name: 'Anna', email: 'anna@example.com', password: ' two  words ' };
  expect(parseInput(signUpSchema, input)).toEqual({ ...input, language: 'en' });
});

test('drops unknown keys, including those of Object.prototype', () => {
  const input = JSON.parse('{"name":"Anna","role":"owner","constructor":1,"__proto__":{"a":1}}');
  expect(parseInput(updateUserSchema, input)).toStrictEqual({ name: 'Anna' });
});

test.each([
  ['an empty optional name', updateUserSchema, { name: ' ' }],
  ['an object without a usable toString', updateUserSchema, { name: { toString: 1 } }],
  [
    'deep nesting',
    updateUserSchema,
    JSON.parse(`{"name":${'['.repeat(20_000)}${']'.repeat(20_000)}}`),
  ],
  ['a latitude without a longitude', updateSystemSchema, { homeLat: 59 }],
  ['a verification without an address', verificationConfirmSchema, { code: '123456' }],
  [
    'a verification of two addresses',
    verificationConfirmSchema,
    { code: '123456', email: 'anna@example.com', phone: '+46701740605' },
  ],
])('refuses %s', (_title, schema, input) => {
  expect(getRefusal(schema, input)?.code).toBe('validation_failed');
});

test('refuses arbitrary JSON with a validation error', () => {
  const value = fc.jsonValue();
  const input = fc.oneof(
    value,
    fc.record({ email: value, phone: value, region: value, code: value }),
  );
  fc.assert(
    fc.property(input, (body) => getRefusal(verificationConfirmSchema, body) instanceof VaktaError),
    { seed: 1, numRuns: 300 },
  );
});
