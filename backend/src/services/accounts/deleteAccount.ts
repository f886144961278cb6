import { VaktaError } from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/transaction';
import type { Session } from '../../models/accounts/access';
import { listUserMemberships } from '../../models/accounts/memberships';
import { deleteUser, listUserSystemIds } from '../../models/accounts/users';
import { eraseUserFromEvents } from '../../models/notifications/events';
import { lockSystem } from '../../models/systems/systemLock';
import { applySystemChange } from '../alarm/applySystemChange';
import { endMembership } from '../members/removeMember';
import { lockSessionAccount } from './sessions';

/** Leaves every system and erases the user's name and addresses from history. */
export function deleteAccount({ pool, clock }: ServerContext, session: Session): Promise<void> {
  const { userId } = session;
  return runInTransaction(pool, async (transaction) => {
    const account = await lockSessionAccount(transaction, session);
    // One ordered pass over current and former systems, so that concurrent deletions cannot deadlock.
    for (const systemId of await listUserSystemIds(transaction, userId)) {
      if (!(await lockSystem(transaction, systemId))) continue;
      await applySystemChange({ pool, clock }, transaction, systemId, {
        type: 'user_erased',
        userId,
      });
    }
    // Read again under the locks, since a transfer may have made the user an owner meanwhile.
    const memberships = await listUserMemberships(transaction, userId);
    if (memberships.some(({ role }) => role === 'owner')) {
      throw new VaktaError(
        'owns_systems',
        'each owned system must be transferred or deleted first',
      );
    }

    const scope = {
      transaction,
      actor: { userId, name: account.name },
      now: new Date(clock.now()),
    };
    for (const membership of memberships) await endMembership(scope, membership, 'member_left');
    const addresses = [
      account.phone,
      account.isEmailVerified ? account.email : null,
      ...memberships.map(({ inviteTarget }) => inviteTarget),
    ];
    await eraseUserFromEvents(
      transaction,
      userId,
      addresses.filter((address) => address !== null),
    );
    await deleteUser(transaction, userId);
  });
}
