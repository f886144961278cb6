// Frames are validated with zod, because yup takes longer than all other work on a heartbeat.
import { CONTROL_CHARACTER_PATTERN, normalizeText, parseNumberText } from '@vakta/core';
import { z } from 'zod';

/** Applies `convert` to text and leaves every other type to `schema`. */
function convertText<Schema extends z.ZodType>(convert: (text: string) => unknown, schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' ? convert(value) : value), schema);
}

export const booleanSchema = z.union(
  [
    z.boolean(),
    z.literal([0, 1]).transform(Boolean),
    z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] }),
  ],
  'must be true or false',
);

export function createNumberSchema(type: 'integer' | 'number', min: number, max: number) {
  const error = `must be ${type === 'integer' ? 'an integer' : 'a number'} from ${min} to ${max}`;
  const schema = (type === 'integer' ? z.int(error) : z.number(error)).min(min).max(max).optional();
  return convertText((text) => parseNumberText(text, type === 'integer'), schema).optional();
}

export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string(`must be text of ${minLength} to ${maxLength} characters`)
    .overwrite(normalizeText)
    .min(minLength)
    .max(maxLength)
    .refine((text) => !CONTROL_CHARACTER_PATTERN.test(text), 'must contain no control characters');
}

export function createEnumSchema<const Values extends readonly string[]>(values: Values) {
  return convertText(
    (text) => text.trim().toLowerCase(),
    z.enum(values, `must be one of ${values.join(', ')}`),
  );
}
