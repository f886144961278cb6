import {
  createEmailField,
  createEmailOrPhoneField,
  createEnumField,
  createIntegerField,
  createNumberField,
  createPhoneField,
  createRegionField,
  createSerialField,
  createTextField,
  createTimestampField,
  createTimeZoneField,
  parseInput,
  smsVerifySchema,
} from '@vakta/core';
import { describe, expect, test } from 'vitest';
import { object } from 'yup';

/** Returns the parsed value, or `{ rules }` if it is refused. */
function parseField(field, value, region = undefined) {
  try {
    return parseInput(object({ value: field.required(), region: createRegionField() }), {
      value,
      region,
    }).value;
  } catch (error) {
    return { rules: [...new Set(error.details.fields.map((issue) => issue.rule))] };
  }
}

describe('serial', () => {
  test.each([
    'VK-10AB-CDEF-GH01-2345',
    ' vk 10ab cdef gh01 2345\n',
    '10ABCDEFGH012345',
    'VK–IOAB–CDEF–GHol–2345',
    'vk.10ab.cdef.gh01.2345',
    '\u202aＶＫ-10AB-CDEF-GH01-2345\u202c',
  ])('normalizes %j', (input) => {
    expect(parseField(createSerialField(), input)).toBe('VK-10AB-CDEF-GH01-2345');
  });

  test.each([
    'VK-10AB-CDEF-GH01-234',
    'VK-10AB-CDEF-GH01-23',
    'VK-10AB-CDEF-GH01-23456',
    'VK-U0AB-CDEF-GH01-2345',
  ])('rejects %j', (input) => {
    expect(parseField(createSerialField(), input)).toEqual({ rules: ['serial'] });
  });
});

describe('phone number', () => {
  test.each([
    ['070-174 06 05', 'SE'],
    ['070.174.06.05', ' se '],
    ['070\u202f174\u00a006 05', 'SE'],
    ['0046 70 174 06 05', undefined],
    ['0046701740605', 'US'],
    ['0011 46 70 174 06 05', 'AU'],
    ['+46 (0)70–174 06 05', 'DE'],
    ['(+46) 70 174 06 05', null],
    ['tel:+46701740605', ''],
    ['\u202a+46 70 174 06 05\u202c', '419'],
  ])('normalizes %j in region %j', (input, region) => {
    expect(parseField(createPhoneField(), input, region)).toBe('+46701740605');
  });

  test.each([
    ['070-174 06 05', undefined],
    ['070-174', 'SE'],
    ['112', 'SE'],
    ['+46701740605 ext. 2', 'SE'],
    ['call +46701740605', 'SE'],
  ])('rejects %j in region %j', (input, region) => {
    expect(parseField(createPhoneField(), input, region)).toEqual({ rules: ['phone'] });
  });
});

describe('email address', () => {
  test.each([' Anna@Example.COM ', 'mailto:anna@example.com', '\u200banna@example.com\u00a0'])(
    'normalizes %j',
    (input) => {
      expect(parseField(createEmailField(), input)).toBe('anna@example.com');
      expect(parseField(createEmailOrPhoneField(), input)).toBe('anna@example.com');
    },
  );

  test.each([
    'anna',
    'anna@example',
    'anna@example,com',
    'anna b@example.com',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('rejects %j', (input) => {
    expect(parseField(createEmailField(), input)).toEqual({ rules: ['email'] });
    expect(parseField(createEmailOrPhoneField(), input)).toEqual({ rules: ['emailOrPhone'] });
  });
});

test.each([
  ['012345', '012345'],
  [' 012 345 ', '012345'],
  ['012-345', '012345'],
  ['０１２３４５.', '012345'],
  ['12345', { rules: ['code'] }],
  ['01234a', { rules: ['code'] }],
  [' ', { rules: ['required'] }],
  [123456, { rules: ['invalid'] }],
])('parses code %j as %j', (input, expected) => {
  expect(parseField(smsVerifySchema.fields.code, input)).toEqual(expected);
});

test.each([
  [' 30 ', 30],
  ['030', 30],
  ['30,0', 30],
  ['1 500', 1500],
  ['1,500', 1500],
  ['1.500', 1500],
  ['1,5', { rules: ['integerRange'] }],
  ['1 5', { rules: ['integerRange'] }],
  ['1e3', { rules: ['integerRange'] }],
  ['thirty', { rules: ['integerRange'] }],
  [2001, { rules: ['integerRange'] }],
  ['', { rules: ['required'] }],
  [true, { rules: ['invalid'] }],
  [[30], { rules: ['invalid'] }],
])('parses integer %j as %j', (input, expected) => {
  expect(parseField(createIntegerField({ min: 0, max: 2000 }), input)).toEqual(expected);
});

test.each([
  ['59,336', 59.336],
  ['\u221212.5', -12.5],
  ['90.1', { rules: ['numberRange'] }],
])('parses number %j as %j', (input, expected) => {
  expect(parseField(createNumberField({ min: -90, max: 90 }), input)).toEqual(expected);
});

test.each([
  ['  Villa \n Ekbacken ', 'Villa Ekbacken'],
  ['A\u030asa', 'Åsa'],
  ['\u202eAnna', 'Anna'],
  ["O'Brien <b> {{name}} 👩‍👧", "O'Brien <b> {{name}} 👩‍👧"],
  ['\u200b ', { rules: ['required'] }],
  ['An\0na', { rules: ['controlCharacters'] }],
  ['\ud800', { rules: ['controlCharacters'] }],
  ['a'.repeat(61), { rules: ['maxLength'] }],
])('parses text %j as %j', (input, expected) => {
  expect(parseField(createTextField(), input)).toEqual(expected);
});

test.each([
  ['2027-03-01T12:00+01:00', '2027-03-01T11:00:00.000Z'],
  ['2027-03-01T12:00:00', { rules: ['invalid'] }],
  ['2027-02-30T12:00:00Z', { rules: ['invalid'] }],
])('parses timestamp %j as %j', (input, expected) => {
  expect(parseField(createTimestampField(), input)).toEqual(expected);
});

test('matches time zones and enum values regardless of case and spaces', () => {
  expect(parseField(createTimeZoneField(), ' america/new york ')).toBe('America/New_York');
  expect(parseField(createTimeZoneField(), 'Stockholm')).toEqual({ rules: ['timeZone'] });
  expect(parseField(createEnumField(['home', 'away']), ' Away')).toBe('away');
});
