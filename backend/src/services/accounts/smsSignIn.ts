import {
  VaktaError,
  type SessionResponse,
  type SmsCodeRequest,
  type SmsVerifyRequest,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { listAccountsByAddress, insertAccount, lockAccount } from '../../models/accounts/users';
import { redeemCode, sendCode } from './codes';
import { startSession } from './sessions';

export async function requestSignInCode(
  context: ServerContext,
  { phone, language }: SmsCodeRequest,
): Promise<void> {
  const [account] = await listAccountsByAddress(context.pool, phone);
  await sendCode(
    context,
    { purpose: 'sign_in', address: phone },
    language ?? account?.language ?? 'en',
  );
}

/** Creates the account if `phone` is new. Only a caller with a valid code learns whether it is. */
export function signInWithCode(
  context: ServerContext,
  { phone, code, name, language = 'en' }: SmsVerifyRequest,
): Promise<SessionResponse> {
  const { clock } = context;
  return redeemCode(context, { purpose: 'sign_in', address: phone }, code, async (transaction) => {
    const [candidate] = await listAccountsByAddress(transaction, phone);
    const account = candidate && (await lockAccount(transaction, candidate.id));
    if (account?.phone === phone) return startSession(transaction, clock, account.id);

    if (!name) {
      throw new VaktaError('name_required', 'name is required because phone has no account');
    }
    const createdAt = new Date(clock.now());
    const newAccount = await insertAccount(transaction, { name, phone, language, createdAt });
    if (!newAccount) {
      throw new VaktaError('conflict', 'phone was verified concurrently; retry the request');
    }
    return startSession(transaction, clock, newAccount.id);
  });
}
