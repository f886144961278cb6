import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { string } from 'yup';
import { createRule } from './fieldIssues';
import { createStringField } from './fields';

const emailSyntax = string()
  .required()
  .max(254)
  .email()
  .matches(/@.+\../);

/** Returns the lower-case address, or null if `input` is not an email address. */
export function normalizeEmail(input: string): string | null {
  const address = input.trim().toLowerCase();
  return emailSyntax.isValidSync(address) ? address : null;
}

/** Returns the E.164 number, or null. A national number needs `region` (ISO 3166-1 alpha-2). */
export function normalizePhone(input: string, region?: unknown): string | null {
  const defaultCountry =
    typeof region === 'string' && isSupportedCountry(region) ? region : undefined;
  // Numbers copied from an address book carry invisible direction marks.
  const text = input
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^00/, '+');
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function createEmailField() {
  return createStringField((value) => value.trim().toLowerCase()).test(
    createRule<string>(
      'email',
      'be an email address',
      (value) => value === '' || normalizeEmail(value) !== null,
    ),
  );
}

export function createRegionField() {
  return createStringField((value) => value.trim().toUpperCase()).test(
    createRule<string>('invalid', 'be a two-letter region code', (value) =>
      /^[A-Z]{2}$/.test(value),
    ),
  );
}

/** A phone number, normalized to E.164 with the sibling field `region`. */
export function createPhoneField() {
  return createStringField((value) => value.trim())
    .when('region', ([region]: unknown[], schema) =>
      schema.transform((value: unknown) =>
        typeof value === 'string' ? (normalizePhone(value, region) ?? value) : value,
      ),
    )
    .test(
      createRule<string>(
        'phone',
        'be a valid phone number, in international form unless region is given',
        (value) => value === '' || normalizePhone(value) !== null,
      ),
    );
}
