import { createRule } from './fieldIssues';
import { createStringField, normalizePastedText } from './fields';

/** Crockford base32. */
export const SERIAL_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SERIAL_SYMBOL_COUNT = 16;

// The symbols never start with VK, so a prefixed serial that lacks two symbols is invalid.
const SERIAL_PATTERN = new RegExp(`^(?:VK)?(?!VK)([${SERIAL_ALPHABET}]{${SERIAL_SYMBOL_COUNT}})$`);

/** Returns `VK-XXXX-XXXX-XXXX-XXXX` for a typed or scanned serial, or null if `input` is none. */
export function normalizeSerial(input: string): string | null {
  const compact = normalizePastedText(input)
    .toUpperCase()
    .replace(/[\s\p{Pd}._]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const symbols = SERIAL_PATTERN.exec(compact)?.[1];
  return symbols ? `VK${symbols.replace(/.{4}/g, '-$&')}` : null;
}

export function createSerialField() {
  return createStringField((value) => normalizeSerial(value) ?? value.trim()).test(
    createRule<string>(
      'serial',
      'have the form VK-XXXX-XXXX-XXXX-XXXX',
      (value) => value === '' || normalizeSerial(value) !== null,
    ),
  );
}
