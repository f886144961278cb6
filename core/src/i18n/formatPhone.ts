import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Groups the digits of an E.164 number for display. Returns any other text unchanged. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, { extract: false })?.formatInternational() ?? phone;
}
