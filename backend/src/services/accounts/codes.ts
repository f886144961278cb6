import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_SEC,
  isEmailAddress,
  renderCodeMessage,
  VaktaError,
  type Language,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import { consumeCode, upsertCode } from '../../models/accounts/oneTimeCodes';
import { sendMessage } from '../notifications/messages';
import { consumeRateLimit, createRateLimitStore, limitFailures } from '../rateLimits';
import { hashWithKey } from '../secrets';

/** A code is valid only in the scope for which it was sent. */
export interface CodeScope {
  purpose: 'sign_in' | 'verification' | 'password_reset';
  address: string;
  userId?: string;
}

function hashScopedCode(
  { config }: ServerContext,
  { purpose, address, userId }: CodeScope,
  code: string,
) {
  return {
    keyHash: hashWithKey(config.signingSecret, purpose, address, userId),
    codeHash: hashWithKey(config.signingSecret, purpose, address, userId, code),
  };
}

export function createInvalidCodeError(): VaktaError {
  return new VaktaError('invalid_code', 'code is incorrect, expired, used or out of attempts');
}

/**
 * Sends a new code within the request rather than from a job, so that no row holds its text
 * and the user learns of a gateway failure.
 */
export async function sendCode(
  context: ServerContext,
  scope: CodeScope,
  language: Language,
): Promise<void> {
  const { pool, clock } = context;
  await consumeRateLimit(context, 'codeRequestsPerAddress', scope.address);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { keyHash, codeHash } = hashScopedCode(context, scope, code);
  await upsertCode(pool, keyHash, codeHash, new Date(clock.now() + CODE_LIFETIME_SEC * 1000));

  const channel = isEmailAddress(scope.address) ? 'email' : 'sms';
  const outcome = await sendMessage(context, {
    id: randomUUID(),
    channel,
    recipient: scope.address,
    language,
    ...renderCodeMessage(
      scope.purpose,
      { code, validityMinutes: CODE_LIFETIME_SEC / 60 },
      language,
    ),
  });
  if (outcome === 'sent') return;
  await createRateLimitStore(context, 'codeRequestsPerAddress').decrement(scope.address);
  throw new VaktaError('code_not_sent', `${channel} gateway did not accept the message`);
}

/**
 * Consumes `code` and runs `operation` in one transaction.
 * If `operation` throws, as when it needs another field, the code stays valid.
 */
export function redeemCode<Result extends object>(
  context: ServerContext,
  scope: CodeScope,
  code: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { keyHash, codeHash } = hashScopedCode(context, scope, code);
  return limitFailures(context, 'codeAttemptsPerAddress', scope.address, async () => {
    // A failed attempt commits, so that it counts.
    const result = await runInTransaction(context.pool, async (transaction) => {
      const isValid = await consumeCode(
        transaction,
        keyHash,
        codeHash,
        new Date(context.clock.now()),
      );
      return isValid ? operation(transaction) : null;
    });
    if (!result) throw createInvalidCodeError();
    return result;
  });
}
