import { parseInput, VaktaError } from '@vakta/core';
import { Router } from 'express';
import { isMediaRequestAuthorized, mediaRequestSchema } from '../../services/cameras/mediaAccess';
import type { RouterFactory } from '../routerFactory';

export const MEDIA_AUTH_PATH = '/hooks/media-auth';

/** Answers MediaMTX's HTTP authentication hook. */
export const createMediaAuthRouter: RouterFactory = (context) =>
  Router().post(MEDIA_AUTH_PATH, async (request, response) => {
    if (!(await isMediaRequestAuthorized(context, parseInput(mediaRequestSchema, request.body)))) {
      throw new VaktaError('invalid_credentials', 'credentials do not permit action on path');
    }
    response.status(204).end();
  });
