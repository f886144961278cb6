import { assertPermission, isUuid, VaktaError, type Permission } from '@vakta/core';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import { findSessionAccess, type Requester, type Session } from '../models/accounts/access';
import { hashSecret } from '../services/secrets';

async function authenticateRequest(
  { pool, clock }: ServerContext,
  request: Request,
  systemId: string | null,
) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const sessionAccess =
    token && (await findSessionAccess(pool, hashSecret(token), systemId, new Date(clock.now())));
  if (!sessionAccess) throw new VaktaError('invalid_session', 'bearer token is missing or invalid');
  return sessionAccess;
}

/** Returns the request's session. Throws 401 without one. */
export function requireSession(context: ServerContext, request: Request): Promise<Session> {
  return authenticateRequest(context, request, null);
}

/** Returns the requester as a member of `:systemId`. Throws 401, 404 for a non-member, or 403. */
export async function requirePermission(
  context: ServerContext,
  request: Request,
  permission: Permission,
): Promise<Requester> {
  const { systemId } = request.params;
  const { access, ...session } = await authenticateRequest(
    context,
    request,
    isUuid(systemId) ? systemId : null,
  );
  if (!access) throw new VaktaError('not_found', 'systemId matches no system of this user');
  assertPermission(access.role, permission);
  return { ...session, ...access };
}
