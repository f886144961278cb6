import { isUuid, VaktaError } from '@vakta/core';
import type { Request } from 'express';

/** Returns the path parameter `name`. Throws 404 if it is not a UUID. */
export function getIdParameter(request: Request, name: string): string {
  const id = request.params[name];
  if (!isUuid(id)) throw new VaktaError('not_found', `${name} must be a UUID`);
  return id.toLowerCase();
}
