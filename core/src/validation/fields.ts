import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { number, string } from 'yup';
import { MAX_NAME_LENGTH } from '../limits';
import { createRule } from './fieldIssues';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

interface NumericRange {
  min: number;
  max: number;
}

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

/** A string schema that applies `normalize` and, unlike yup's default, casts no other type. */
export function createStringField(normalize: (value: string) => string = (value) => value) {
  return string().transform((_cast: unknown, original: unknown) =>
    typeof original === 'string' ? normalize(original) : original,
  );
}

export function createMaxLengthRule(max: number) {
  return createRule<string>(
    'maxLength',
    `have at most ${max} characters`,
    (value) => value.length <= max,
    { max },
  );
}

/** Single-line text, trimmed, with each run of whitespace collapsed to one space. */
export function createTextField(maxLength = MAX_NAME_LENGTH) {
  return createStringField((value) => value.normalize('NFC').replace(/\s+/g, ' ').trim())
    .test(createMaxLengthRule(maxLength))
    .test(
      createRule<string>(
        'controlCharacters',
        'contain no control characters',
        (value) => !CONTROL_CHARACTER_PATTERN.test(value),
      ),
    );
}

/** One of the lower-case `values`, regardless of case and surrounding spaces. */
export function createEnumField<Value extends string>(values: readonly Value[]) {
  return createStringField((value) => value.trim().toLowerCase()).oneOf(values);
}

export function createUuidField() {
  return createStringField((value) => value.toLowerCase()).test(
    createRule<string>('invalid', 'be a UUID', isUuid),
  );
}

/** Reads digits typed into a form; any other text becomes NaN, which fails the type check. */
function parseNumber(_cast: unknown, original: unknown): unknown {
  if (typeof original !== 'string') return original;
  const digits = original.replace(/\s/g, '');
  if (digits === '') return undefined;
  return /^[+-]?\d+(\.\d+)?$/.test(digits) ? Number(digits) : NaN;
}

export function createIntegerField({ min, max }: NumericRange) {
  const isValid = (value: number) => Number.isInteger(value) && value >= min && value <= max;
  return number()
    .transform(parseNumber)
    .test(
      createRule(
        'integerRange',
        `be an integer from ${min} to ${max}; received \${value}`,
        isValid,
        { min, max },
      ),
    );
}

export function createNumberField({ min, max }: NumericRange) {
  const isValid = (value: number) => value >= min && value <= max;
  return number()
    .transform(parseNumber)
    .test(
      createRule('numberRange', `be a number from ${min} to ${max}; received \${value}`, isValid, {
        min,
        max,
      }),
    );
}

/** An IANA zone name, returned in its canonical case. */
export function createTimeZoneField() {
  const zoneNames = new Map(moment.tz.names().map((name) => [name.toLowerCase(), name]));
  return createStringField(
    (value) => zoneNames.get(value.trim().replace(/ /g, '_').toLowerCase()) ?? value,
  ).test(
    createRule<string>('timeZone', 'be an IANA time zone name', (value) =>
      zoneNames.has(value.toLowerCase()),
    ),
  );
}
