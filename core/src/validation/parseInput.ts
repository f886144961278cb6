import { ValidationError, type AnySchema, type InferType } from 'yup';
import { createValidationError, toFieldIssue } from './fieldIssues';

// Above what any schema accepts. They bound the time and stack that yup spends on invalid input.
const MAX_DEPTH = 8;
const MAX_ARRAY_LENGTH = 256;

/** Copies `value` without keys such as `constructor` and `toString`, on which yup throws. */
function sanitizeInput(value: unknown, path: string[]): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  const field = path.join('.') || 'body';
  if (path.length > MAX_DEPTH) {
    const message = `${field} must be nested at most ${MAX_DEPTH} levels deep`;
    throw createValidationError([{ field, rule: 'invalid', message }]);
  }
  if (!Array.isArray(value)) {
    return Object.fromEntries(
      Object.entries(value)
        .filter(([key]) => !(key in Object.prototype))
        .map(([key, item]) => [key, sanitizeInput(item, [...path, key])]),
    );
  }
  if (value.length > MAX_ARRAY_LENGTH) {
    const message = `${field} has too many items; received ${value.length}`;
    throw createValidationError([{ field, rule: 'invalid', message }]);
  }
  return value.map((item, index) => sanitizeInput(item, [...path, String(index)]));
}

/** Normalizes and validates `input`, dropping unknown keys. Throws `validation_failed`. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(sanitizeInput(input ?? {}, []), {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw createValidationError((error.inner.length > 0 ? error.inner : [error]).map(toFieldIssue));
  }
}
