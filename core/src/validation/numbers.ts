import { number } from 'yup';
import { createRule, type FieldRule } from './fieldIssues';
import { normalizePastedText } from './fields';

interface NumericRange {
  min: number;
  max: number;
}

const GROUPED_INTEGER_PATTERN = /^[+-]?[1-9]\d{0,2}([ ,.'’]\d{3})+$/;

/** Unreadable text becomes Infinity, which fails the range rule and so gets that rule's message. */
function parseDecimal(text: string): number {
  return /^[+-]?\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : Infinity;
}

function parseInteger(text: string): number {
  return parseDecimal(GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/[^\d-]/g, '') : text);
}

/** Returns undefined for blank `input`. */
export function parseNumberText(input: string, isInteger: boolean): number | undefined {
  const text = normalizePastedText(input).replace(/^[\p{Pd}\u2212]/u, '-');
  if (text === '') return undefined;
  return isInteger ? parseInteger(text) : parseDecimal(text);
}

function createRangeField(
  rule: Extract<FieldRule, 'integerRange' | 'numberRange'>,
  { min, max }: NumericRange,
) {
  const isInteger = rule === 'integerRange';
  return number()
    .transform((_cast: unknown, original: unknown) =>
      typeof original === 'string' ? parseNumberText(original, isInteger) : original,
    )
    .test(
      createRule<number>(
        rule,
        `be ${isInteger ? 'an integer' : 'a number'} from ${min} to ${max}; received \${originalValue}`,
        (value) => value >= min && value <= max && (!isInteger || Number.isInteger(value)),
        { min, max },
      ),
    );
}

/** An integer, also as typed text with a thousands separator. */
export function createIntegerField(range: NumericRange) {
  return createRangeField('integerRange', range);
}

/** A number, also as typed text with a decimal point or comma. */
export function createNumberField(range: NumericRange) {
  return createRangeField('numberRange', range);
}
