import { createStringField, parseInput, VaktaError } from '@vakta/core';
import { Router } from 'express';
import { object, type InferType } from 'yup';
import type { ServerContext } from '../../context';
import { authenticateCamera } from '../../services/cameras/authenticateCamera';
import { isValidStreamToken } from '../../services/cameras/streams';
import type { RouterFactory } from '../routerFactory';

export const MEDIA_AUTH_PATH = '/hooks/media-auth';

const mediaRequestSchema = object({
  action: createStringField().required(),
  /** The camera's device id. */
  path: createStringField().default(''),
  user: createStringField(),
  password: createStringField(),
  query: createStringField(),
});

async function isAuthorized(
  context: ServerContext,
  { action, path, user, password, query }: InferType<typeof mediaRequestSchema>,
): Promise<boolean> {
  if (action === 'publish') return (await authenticateCamera(context, user, password)).id === path;
  const token = new URLSearchParams(query).get('token') ?? '';
  return action === 'read' && isValidStreamToken(context, path, token);
}

/** Answers MediaMTX's HTTP authentication hook. */
export const createMediaAuthRouter: RouterFactory = (context) =>
  Router().post(MEDIA_AUTH_PATH, async (request, response) => {
    if (!(await isAuthorized(context, parseInput(mediaRequestSchema, request.body)))) {
      throw new VaktaError('invalid_credentials', 'credentials do not permit action on path');
    }
    response.status(204).end();
  });
