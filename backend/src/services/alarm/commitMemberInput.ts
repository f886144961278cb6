import type { Actor, AlarmInput, Permission } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { runAsMember } from '../members/runAsMember';
import { applySystemChange } from './applySystemChange';

/** Applies an input that a member requests without a command. */
export function commitMemberInput(
  context: ServerContext,
  requester: Requester,
  permission: Permission,
  createInput: (actor: Actor) => AlarmInput,
): Promise<void> {
  return runAsMember(context, requester, permission, async ({ transaction, system, actor }) => {
    await applySystemChange(context, transaction, system.id, createInput(actor));
  });
}
