import { createStringField } from '@vakta/core';
import { object, type InferType } from 'yup';
import type { ServerContext } from '../../context';
import { authenticateCamera } from './authenticateCamera';
import { isValidStreamToken } from './streams';

export const mediaRequestSchema = object({
  action: createStringField().required(),
  /** The camera's device id. */
  path: createStringField().default(''),
  user: createStringField(),
  password: createStringField(),
  query: createStringField(),
});

export async function isMediaRequestAuthorized(
  context: ServerContext,
  { action, path, user, password, query }: InferType<typeof mediaRequestSchema>,
): Promise<boolean> {
  if (action === 'publish') return (await authenticateCamera(context, user, password)).id === path;
  const token = new URLSearchParams(query).get('token') ?? '';
  return action === 'read' && isValidStreamToken(context, path, token);
}
