import type { ValidationError } from 'yup';
import { VaktaError } from '../errors';

export type FieldRule =
  | 'required'
  | 'invalid'
  | 'minLength'
  | 'maxLength'
  | 'controlCharacters'
  | 'integerRange'
  | 'numberRange'
  | 'minItems'
  | 'maxItems'
  | 'duplicate'
  | 'email'
  | 'phone'
  | 'emailOrPhone'
  | 'code'
  | 'serial'
  | 'timeZone'
  | 'time'
  | 'futureDate';

/** One violated rule. The app translates `rule` and interpolates `min` and `max`. */
export interface FieldIssue {
  field: string;
  rule: FieldRule;
  min?: number;
  max?: number;
  /** Technical description for developers. */
  message: string;
}

type RuleBounds = Pick<FieldIssue, 'min' | 'max'>;

/**
 * Builds the options of a yup `test` that reports `rule`. Absent values pass.
 * `requirement` completes "<field> must …" and may use yup's `${value}` placeholder.
 */
export function createRule<Value>(
  rule: FieldRule,
  requirement: string,
  isValid: (value: Value) => boolean,
  bounds: RuleBounds = {},
) {
  return {
    name: rule,
    message: `\${path} must ${requirement}`,
    params: { issue: { rule, ...bounds } },
    test: (value: Value | null | undefined) =>
      value === null || value === undefined || isValid(value),
  };
}

export const NON_EMPTY_RULE = createRule<unknown[]>(
  'minItems',
  'have at least 1 item',
  (items) => items.length > 0,
  { min: 1 },
);

const REQUIRED_ERROR_TYPES = ['required', 'optionality', 'nullable'];

export function toFieldIssue(error: ValidationError): FieldIssue {
  const field = error.path || 'body';
  const declaredIssue = error.params?.issue as Pick<FieldIssue, 'rule' | 'min' | 'max'> | undefined;
  if (declaredIssue) return { field, ...declaredIssue, message: error.message };
  if (REQUIRED_ERROR_TYPES.includes(error.type ?? '')) {
    return { field, rule: 'required', message: `${field} is required` };
  }
  // yup's own type error prints the value, which may be a password.
  const message =
    error.type === 'typeError'
      ? `${field} must be of type ${String(error.params?.type)}`
      : error.message;
  return { field, rule: 'invalid', message };
}

export function createValidationError(fields: FieldIssue[]): VaktaError {
  const message = fields.map((issue) => issue.message).join('; ');
  return new VaktaError('validation_failed', message, { fields });
}
