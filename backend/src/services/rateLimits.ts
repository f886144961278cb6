import { VaktaError } from '@vakta/core';
import type { Store } from 'express-rate-limit';
import type { ServerContext } from '../context';
import {
  decrementCounter,
  deleteCounter,
  incrementCounter,
} from '../models/accounts/rateLimitCounters';
import type { RateLimitName } from '../rateLimits';
import { hashWithKey } from './secrets';

/** The counters of limit `name`. They are in PostgreSQL, so all processes share them. */
export function createRateLimitStore({ pool, clock, config }: ServerContext, name: RateLimitName) {
  const windowMs = config.rateLimits[name].windowSec * 1000;
  const hashKey = (key: string) => hashWithKey(config.signingSecret, name, key);
  return {
    prefix: name,
    increment(key: string) {
      const nowMs = clock.now();
      return incrementCounter(
        pool,
        name,
        hashKey(key),
        new Date(nowMs),
        new Date(nowMs + windowMs),
      );
    },
    decrement: (key: string) => decrementCounter(pool, name, hashKey(key)),
    resetKey: (key: string) => deleteCounter(pool, name, hashKey(key)),
  } satisfies Store;
}

export function createRateLimitError(
  { clock }: ServerContext,
  name: RateLimitName,
  resetTime: Date,
): VaktaError {
  const retryAfterSec = Math.max(1, Math.ceil((resetTime.getTime() - clock.now()) / 1000));
  return new VaktaError('rate_limited', `limit ${name} is exceeded; retry in ${retryAfterSec} s`, {
    retryAfterSec,
  });
}

/**
 * Counts one hit for `key` and throws 429 past the limit.
 * Takes a pool connection, so it must not be called inside a transaction.
 */
export async function consumeRateLimit(
  context: ServerContext,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const { totalHits, resetTime } = await createRateLimitStore(context, name).increment(key);
  if (totalHits > context.config.rateLimits[name].maxCount) {
    throw createRateLimitError(context, name, resetTime);
  }
}

/**
 * Limits how often `attempt` may throw for `key`. The hit is counted first and refunded on
 * success, so that concurrent attempts cannot exceed the limit.
 */
export async function limitFailures<Result>(
  context: ServerContext,
  name: RateLimitName,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(context, name, key);
  const result = await attempt();
  await createRateLimitStore(context, name).decrement(key);
  return result;
}
