import {
  VaktaError,
  type PasswordResetConfirmRequest,
  type PasswordResetRequest,
  type SessionResponse,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import { deleteUserSessions } from '../../models/accounts/sessions';
import {
  listAccountsByAddress,
  lockAccount,
  updateAccount,
  type Account,
} from '../../models/accounts/users';
import { listUserPanelSerials } from '../../models/panels/panelRegistry';
import { consumeRateLimit, createRateLimitStore } from '../rateLimits';
import { createInvalidCodeError, redeemCode, sendCode, type CodeScope } from './codes';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

async function findResetTarget({ pool }: ServerContext, email: string) {
  const [account] = await listAccountsByAddress(pool, email);
  const scope: CodeScope = { purpose: 'password_reset', address: email, userId: account?.id };
  return { account, scope };
}

/** An unknown `email` gets no message, but the same response and the same rate limit. */
export async function requestPasswordReset(
  context: ServerContext,
  { email }: PasswordResetRequest,
): Promise<void> {
  const { account, scope } = await findResetTarget(context, email);
  if (account) await sendCode(context, scope, account.language);
  else await consumeRateLimit(context, 'codeRequestsPerAddress', email);
}

/** An unverified address may be mistyped, and the stranger who reads it must not gain an alarm. */
async function assertAccountOwnership(
  transaction: Transaction,
  account: Account,
  panelSerial: string | undefined,
): Promise<void> {
  if (account.isEmailVerified) return;
  if (account.phone) {
    throw new VaktaError(
      'sms_sign_in_required',
      'email is unverified and the account has a phone number',
    );
  }
  const panelSerials = await listUserPanelSerials(transaction, account.id);
  if (panelSerials.length > 0 && !panelSerials.some((serial) => serial === panelSerial)) {
    throw new VaktaError(
      'panel_serial_required',
      'email is unverified, so panelSerial must be the serial of a system of this account',
    );
  }
}

/** Sets the password, marks the email as verified and replaces every session with a new one. */
export async function confirmPasswordReset(
  context: ServerContext,
  { email, code, password, panelSerial }: PasswordResetConfirmRequest,
): Promise<SessionResponse> {
  const passwordHash = await hashPassword(password);
  const { account, scope } = await findResetTarget(context, email);
  const sessionResponse = await redeemCode(context, scope, code, async (transaction) => {
    const lockedAccount = account && (await lockAccount(transaction, account.id));
    if (lockedAccount?.email !== email) throw createInvalidCodeError();
    await assertAccountOwnership(transaction, lockedAccount, panelSerial);
    await updateAccount(transaction, lockedAccount.id, { passwordHash, verifiedEmail: email });
    await deleteUserSessions(transaction, lockedAccount.id);
    return startSession(transaction, context.clock, lockedAccount.id);
  });
  await createRateLimitStore(context, 'passwordAttemptsPerAccount').resetKey(email);
  return sessionResponse;
}
