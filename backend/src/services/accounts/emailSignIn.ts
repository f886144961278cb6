import {
  VaktaError,
  type SessionResponse,
  type SignInRequest,
  type SignUpRequest,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/transaction';
import {
  listAccountsByAddress,
  insertAccount,
  lockAccount,
  type Account,
} from '../../models/accounts/users';
import { limitFailures } from '../rateLimits';
import { hashPassword, verifyPassword } from './passwords';
import { startSession } from './sessions';

function createCredentialsError(): VaktaError {
  return new VaktaError('invalid_credentials', 'email and password match no account');
}

export async function signUpWithEmail(
  { pool, clock }: ServerContext,
  { password, ...profile }: SignUpRequest,
): Promise<SessionResponse> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async (transaction) => {
    const createdAt = new Date(clock.now());
    const account = await insertAccount(transaction, { ...profile, passwordHash, createdAt });
    if (!account) throw new VaktaError('email_taken', 'email belongs to another account');
    return startSession(transaction, clock, account.id);
  });
}

async function selectAccountByPassword(accounts: Account[], password: string): Promise<Account> {
  if (accounts.length === 0) await verifyPassword(null, password);
  for (const account of accounts) {
    if (await verifyPassword(account.passwordHash, password)) return account;
  }
  throw createCredentialsError();
}

export async function signInWithEmail(
  context: ServerContext,
  { email, password }: SignInRequest,
): Promise<SessionResponse> {
  const { pool, clock } = context;
  const account = await limitFailures(context, 'passwordAttemptsPerAccount', email, async () =>
    selectAccountByPassword(await listAccountsByAddress(pool, email), password),
  );
  return runInTransaction(pool, async (transaction) => {
    // A password that was reset during hashing must not start a session.
    const lockedAccount = await lockAccount(transaction, account.id);
    if (lockedAccount?.passwordHash !== account.passwordHash) throw createCredentialsError();
    return startSession(transaction, clock, account.id);
  });
}
