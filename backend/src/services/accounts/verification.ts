import {
  VaktaError,
  type User,
  type VerificationConfirmRequest,
  type VerificationRequest,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { isUniqueViolation } from '../../db/errors';
import type { Session } from '../../models/access';
import { updateAccount } from '../../models/accounts/users';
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
        await lockSessionAccount(transaction, session);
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
