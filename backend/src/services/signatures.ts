import { timingSafeEqual } from 'node:crypto';
import { hashSecret, hashWithKey } from './secrets';

/** Signs `values` for use in a URL. The first value names the purpose. */
export function createSignature(signingSecret: string, values: string[]): string {
  return hashWithKey(signingSecret, ...values).toString('base64url');
}

export function isValidSignature(
  signingSecret: string,
  values: string[],
  signature: string,
): boolean {
  // Hashing gives both buffers the equal length that timingSafeEqual requires.
  return timingSafeEqual(hashSecret(signature), hashSecret(createSignature(signingSecret, values)));
}
