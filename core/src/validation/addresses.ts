import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { string } from 'yup';
import { createRule, type FieldRule } from './fieldIssues';
import { createStringField, normalizePastedText } from './fields';

const emailSyntax = string()
  .required()
  .max(254)
  .email()
  .matches(/@.+\../);

/** Returns the lower-case address, or null if `input` is not an email address. */
function normalizeEmail(input: string): string | null {
  const address = normalizePastedText(input)
    .toLowerCase()
    .replace(/^mailto:/, '');
  return emailSyntax.isValidSync(address) ? address : null;
}

/** Returns the E.164 number, or null. A national number needs `region` (ISO 3166-1 alpha-2). */
function normalizePhone(input: string, region?: unknown): string | null {
  const defaultCountry =
    typeof region === 'string' && isSupportedCountry(region) ? region : undefined;
  const text = normalizePastedText(input).replace(/^tel:/i, '').replace(/^\(\+/, '+(');
  // The region's own international prefix, such as 0011 in Australia, takes precedence over 00.
  const phoneNumber = [text, text.replace(/^00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, { defaultCountry, extract: false }))
    .find((candidate) => candidate?.isValid() && !candidate.ext);
  return phoneNumber?.number ?? null;
}

/** True for a normalized email address, false for an E.164 number. */
export function isEmailAddress(address: string): boolean {
  return address.includes('@');
}

/** A phone reports no region, or a numeric one such as 419, when its locale names no country. */
export function createRegionField() {
  return createStringField((value) => value.trim().toUpperCase())
    .transform((value: unknown) =>
      value === null || (typeof value === 'string' && /^(\d{3})?$/.test(value)) ? undefined : value,
    )
    .test(
      createRule<string>('invalid', 'be a two-letter region code', (value) =>
        /^[A-Z]{2}$/.test(value),
      ),
    );
}

function createAddressField(
  rule: FieldRule,
  requirement: string,
  normalizeAddress: (input: string, region?: unknown) => string | null,
) {
  return createStringField((value) => value.trim())
    .when('region', ([region]: unknown[], schema) =>
      schema.transform((value: unknown) =>
        typeof value === 'string' ? (normalizeAddress(value, region) ?? value) : value,
      ),
    )
    .test(
      createRule<string>(
        rule,
        requirement,
        (value) => value === '' || normalizeAddress(value) !== null,
      ),
    );
}

export function createEmailField() {
  return createAddressField('email', 'be an email address', normalizeEmail);
}

/** A phone number, normalized to E.164 with the sibling field `region`. */
export function createPhoneField() {
  return createAddressField(
    'phone',
    'be a valid phone number, in international form unless region is given',
    normalizePhone,
  );
}

export function createEmailOrPhoneField() {
  return createAddressField(
    'emailOrPhone',
    'be an email address or a phone number, in international form unless region is given',
    (input, region) => normalizeEmail(input) ?? normalizePhone(input, region),
  );
}
