import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { normalizeSerial, SERIAL_ALPHABET, SERIAL_SYMBOL_COUNT } from '@vakta/core';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 suffices for random 256-bit secrets; passwords use Argon2. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

export function generateSerial(): string {
  const symbols = Array.from(
    { length: SERIAL_SYMBOL_COUNT },
    () => SERIAL_ALPHABET[randomInt(SERIAL_ALPHABET.length)],
  );
  return normalizeSerial(symbols.join('')) ?? generateSerial();
}

/** Hashes guessable `values`, such as codes and addresses, so that a database copy reveals none. */
export function hashWithKey(key: string, ...values: (string | undefined)[]): Buffer {
  return createHmac('sha256', key).update(JSON.stringify(values)).digest();
}
