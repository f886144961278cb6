import { VaktaError, type ChangePasswordRequest, type User } from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/transaction';
import type { Session } from '../../models/accounts/access';
import { deleteUserSessions } from '../../models/accounts/sessions';
import { updateAccount } from '../../models/accounts/users';
import { limitFailures } from '../rateLimits';
import { hashPassword, verifyPassword } from './passwords';
import { getSessionAccount, getSessionUser, lockSessionAccount } from './sessions';

/** Sets the first password, or replaces the current one and ends the other sessions. */
export async function changePassword(
  context: ServerContext,
  session: Session,
  { currentPassword = '', password }: ChangePasswordRequest,
): Promise<User> {
  const { userId, sessionId } = session;
  const { passwordHash: currentHash } = await getSessionAccount(context.pool, sessionId);
  if (currentHash) {
    await limitFailures(context, 'passwordAttemptsPerAccount', userId, async () => {
      if (!(await verifyPassword(currentHash, currentPassword))) {
        throw new VaktaError('incorrect_password', 'currentPassword is missing or incorrect');
      }
    });
  }
  const passwordHash = await hashPassword(password);
  return runInTransaction(context.pool, async (transaction) => {
    await lockSessionAccount(transaction, session);
    await updateAccount(transaction, userId, { passwordHash });
    if (currentHash) await deleteUserSessions(transaction, userId, sessionId);
    return getSessionUser(transaction, sessionId);
  });
}
