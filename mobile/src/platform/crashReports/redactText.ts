const SENSITIVE_PATTERNS = [
  // A credential after its name, as in JSON, a query string or a header.
  /(?:password|token|secret|authorization)["']?\s*[:=].*/gi,
  /Bearer\s+\S+/gi,
  // A camera setup code, which contains the Wi-Fi password.
  /WIFI:.*/g,
  /[^\s@"']+@[^\s@"']+/g,
  // Tokens, ids and panel serials. The digit distinguishes them from long identifiers.
  /(?=[\w-]*\d)[\w-]{20,}|[\w-]{40,}/g,
  // Coordinates.
  /-?\d+[.,]\d{2,}/g,
  // Phone numbers and sign-in codes.
  /\+?\d[\d\s().-]{4,}\d/g,
];

const MAX_TEXT_LENGTH = 1000;

/** Removes credentials, addresses, phone numbers and positions from an error message. */
export function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (redactedText, pattern) => redactedText.replace(pattern, '[REDACTED]'),
    text.slice(0, MAX_TEXT_LENGTH),
  );
}
