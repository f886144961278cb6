import { VaktaError, type System } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { SystemAccess } from '../../models/accounts/access';
import { findSystem } from '../../models/systems/systemViews';

export function createSystemNotFoundError(systemId: string): VaktaError {
  return new VaktaError('not_found', `systemId ${systemId} matches no system`);
}

/** Returns the system as `role` may see it. */
export async function getSystem(
  database: Queryable,
  { systemId, role }: Pick<SystemAccess, 'systemId' | 'role'>,
  now: Date,
): Promise<System> {
  const system = await findSystem(database, systemId, role, now);
  if (!system) throw createSystemNotFoundError(systemId);
  return system;
}
