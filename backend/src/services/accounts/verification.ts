import {
  getTranslator,
  VaktaError,
  type User,
  type VerificationConfirmRequest,
  type VerificationRequest,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { isUniqueViolation } from '../../db/errors';
import type { Transaction } from '../../db/transaction';
import type { Session } from '../../models/accounts/access';
import { updateAccount, type Account } from '../../models/accounts/users';
import { queueMessages } from '../notifications/messages';
import { consumeRateLimit } from '../rateLimits';
import { redeemCode, sendCode, type CodeScope } from './codes';
import { getSessionUser, lockSessionAccount } from './sessions';

function getCodeScope({ userId }: Session, { email, phone }: VerificationRequest): CodeScope {
  return { purpose: 'verification', address: (email ?? phone)!, userId };
}

export async function requestVerification(
  context: ServerContext,
  session: Session,
  input: VerificationRequest,
): Promise<void> {
  await consumeRateLimit(context, 'codeRequestsPerUser', session.userId);
  await sendCode(context, getCodeScope(session, input), session.language);
}

/** An unverified address may be a stranger's, so only a verified one is told of its replacement. */
async function notifyReplacedAddress(
  transaction: Transaction,
  { email, isEmailVerified, phone, language }: Account,
  input: VerificationRequest,
  now: Date,
): Promise<void> {
  const recipient = input.email ? isEmailVerified && email : phone;
  if (!recipient || recipient === (input.email ?? input.phone)) return;
  const channel = input.email ? 'email' : 'sms';
  const t = getTranslator(language);
  const subject = t('messages.addressReplacedSubject');
  const text = t('messages.addressReplaced', { address: recipient });
  await queueMessages(transaction, [{ channel, recipient, subject, text, language }], now);
}

/** Sets the email address or phone number. Only its holder learns that another account has it. */
export async function confirmVerification(
  context: ServerContext,
  session: Session,
  input: VerificationConfirmRequest,
): Promise<User> {
  try {
    return await redeemCode(
      context,
      getCodeScope(session, input),
      input.code,
      async (transaction) => {
        const account = await lockSessionAccount(transaction, session);
        await notifyReplacedAddress(transaction, account, input, new Date(context.clock.now()));
        await updateAccount(transaction, session.userId, {
          verifiedEmail: input.email,
          phone: input.phone,
        });
        return getSessionUser(transaction, session.sessionId);
      },
    );
  } catch (error) {
    if (isUniqueViolation(error, 'users_email_key')) {
      throw new VaktaError('email_taken', 'email is verified by another account');
    }
    if (isUniqueViolation(error, 'users_phone_key')) {
      throw new VaktaError('phone_taken', 'phone is verified by another account');
    }
    throw error;
  }
}
