import { VaktaError, type ClaimPanelRequest, type System } from '@vakta/core';
import type { DatabaseContext, ServerContext } from '../../context';
import { runInTransaction } from '../../db/transaction';
import type { Requester, Session } from '../../models/accounts/access';
import { insertMembership } from '../../models/accounts/memberships';
import { findPanelClaim } from '../../models/panels/panelRegistry';
import { lockSystem } from '../../models/systems/systemLock';
import { insertSystem } from '../../models/systems/systems';
import { lockSessionAccount } from '../accounts/sessions';
import { recordEvents } from '../events/recordEvents';
import { runAsMember } from '../members/runAsMember';
import { attachPanel, detachPanel } from '../panels/attachment';
import { limitFailures } from '../rateLimits';
import { getSystem } from './getSystem';

/** Creates a system for an online, unclaimed panel, with the requester as its owner. */
export function claimPanel(
  context: ServerContext,
  session: Session,
  { panelSerial, ...fields }: ClaimPanelRequest,
): Promise<System> {
  const { userId, name, language } = session;
  return limitFailures(context, 'claimsPerUser', userId, () =>
    runInTransaction(context.pool, async (transaction) => {
      const now = new Date(context.clock.now());
      const { email, phone } = await lockSessionAccount(transaction, session);
      const systemId = await insertSystem(
        transaction,
        { ...fields, ownerId: userId, language },
        now,
      );
      const membership = await insertMembership(transaction, {
        systemId,
        userId,
        role: 'owner',
        inviteTarget: (email ?? phone)!,
        createdAt: now,
      });
      await recordEvents(
        transaction,
        systemId,
        [{ code: 'system_created', params: {}, actor: { userId, name } }],
        now,
      );
      await attachPanel(context, transaction, systemId, panelSerial);
      return getSystem(transaction, membership, now);
    }),
  );
}

export function replacePanel(
  context: ServerContext,
  requester: Requester,
  panelSerial: string,
): Promise<System> {
  const { systemId, userId } = requester;
  return limitFailures(context, 'claimsPerUser', userId, () =>
    runAsMember(context, requester, 'replacePanel', async ({ transaction, actor, now }) => {
      await recordEvents(
        transaction,
        systemId,
        [{ code: 'panel_replaced', params: {}, actor }],
        now,
      );
      await attachPanel(context, transaction, systemId, panelSerial);
      return getSystem(transaction, requester, now);
    }),
  );
}

/** Makes a claimed panel claimable again. Returns the system that had it, which stays without a panel. */
export function releasePanel(context: DatabaseContext, serial: string) {
  return runInTransaction(context.pool, async (transaction) => {
    const claim = await findPanelClaim(transaction, serial);
    if (!claim) throw new VaktaError('panel_not_found', `serial ${serial} matches no panel`);
    const system = claim.systemId ? await lockSystem(transaction, claim.systemId) : null;
    if (system?.panelSerial !== serial) {
      throw new VaktaError('conflict', `panel ${serial} is not claimed`);
    }
    await recordEvents(
      transaction,
      system.id,
      [{ code: 'panel_released', params: {} }],
      new Date(context.clock.now()),
    );
    await detachPanel(context, transaction, system.id);
    return system;
  });
}
