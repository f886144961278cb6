import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { string } from 'yup';
import { MAX_NAME_LENGTH } from '../limits';
import { createRule } from './fieldIssues';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
export const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;
// Joiners are absent from this list because emoji and several scripts need them.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Bidi_Control}\u00ad\u200b\u2060]/gu;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Folds full-width forms and removes the invisible marks that copied addresses and codes carry. */
export function normalizePastedText(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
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

/** Trims `text` and collapses each run of whitespace to one space. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Single-line text. */
export function createTextField(maxLength = MAX_NAME_LENGTH) {
  return createStringField(normalizeText)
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
  return createStringField((value) => value.trim().toLowerCase()).test(
    createRule<string>('invalid', 'be a UUID', isUuid),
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

function isTimestamp(value: string): boolean {
  return TIMESTAMP_PATTERN.test(value) && moment(value, moment.ISO_8601, true).isValid();
}

/** An ISO 8601 time with an offset, returned in UTC. */
export function createTimestampField() {
  return createStringField((value) => {
    const text = value.trim().toUpperCase();
    return isTimestamp(text) ? moment(text).toISOString() : value;
  }).test(createRule<string>('invalid', 'be an ISO 8601 time with an offset', isTimestamp));
}
