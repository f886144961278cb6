import { hash, verify } from '@node-rs/argon2';
import { VaktaError } from '@vakta/core';
import PQueue from 'p-queue';

// Argon2 runs on libuv's four threads, which alarm delivery also needs for DNS lookups.
const MAX_CONCURRENT_HASH_COUNT = 2;
const MAX_QUEUED_HASH_COUNT = 200;

const hashQueue = new PQueue({ concurrency: MAX_CONCURRENT_HASH_COUNT });

/** Keyboards differ in how they encode letters such as å, so `operation` gets the NFKC form. */
async function enqueueHashing<Result>(
  password: string,
  operation: (normalizedPassword: string) => Promise<Result>,
): Promise<Result> {
  if (hashQueue.size >= MAX_QUEUED_HASH_COUNT) {
    throw new VaktaError(
      'service_unavailable',
      'password hashing queue is full; retry the request',
    );
  }
  return hashQueue.add(() => operation(password.normalize('NFKC')));
}

/** May wait in a queue, so the caller must hold no pool connection. */
export function hashPassword(password: string): Promise<string> {
  return enqueueHashing(password, (normalizedPassword) => hash(normalizedPassword));
}

/** Without a `passwordHash` it returns false, after the same work. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return enqueueHashing(password, (normalizedPassword) => verify(passwordHash, normalizedPassword));
}
