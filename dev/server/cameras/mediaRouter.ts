import { fileURLToPath } from 'node:url';
import { MEDIA_AUTH_PATH } from '@vakta/backend/routes/cameras/mediaAuth';
import { Router, type Request } from 'express';
import type { DevContext } from '../devContext';
import { listCameraSimulators } from './cameraSimulator';
import { postJson } from './postJson';

const CLIP_DIRECTORY = fileURLToPath(new URL('clip', import.meta.url));
const SEGMENT_COUNT = 6;
const SEGMENT_DURATION_SEC = 2;

function getQueryString(request: Request): string {
  return request.originalUrl.split('?')[1] ?? '';
}

/** A live playlist that loops the clip. It follows real time, as a player does. */
function buildPlaylist(queryString: string): string {
  const firstSequenceNumber = Math.ceil(process.uptime() / SEGMENT_DURATION_SEC);
  const segments = Array.from({ length: SEGMENT_COUNT }, (_value, index) => {
    const sequenceNumber = firstSequenceNumber + index;
    return [
      ...(sequenceNumber % SEGMENT_COUNT === 0 ? ['#EXT-X-DISCONTINUITY'] : []),
      `#EXTINF:${SEGMENT_DURATION_SEC},`,
      `${sequenceNumber}.ts?${queryString}`,
    ];
  });
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequenceNumber}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.ceil(firstSequenceNumber / SEGMENT_COUNT)}`,
    ...segments.flat(),
    '',
  ].join('\n');
}

/** Stands in for MediaMTX: 401 if the backend's hook refuses, and 404 without a publisher. */
export function createMediaRouter(devContext: DevContext): Router {
  return Router()
    .use('/media/:deviceId', async (request, response, next) => {
      const { deviceId } = request.params;
      const authorization = await postJson(`${devContext.url}${MEDIA_AUTH_PATH}`, {
        action: 'read',
        path: deviceId,
        query: getQueryString(request),
      });
      const hasPublisher = listCameraSimulators(devContext).some(
        ({ identity, isPublishing }) => identity.deviceId === deviceId && isPublishing,
      );
      if (!authorization.ok) response.sendStatus(401);
      else if (!hasPublisher) response.sendStatus(404);
      else next();
    })
    .get('/media/:deviceId/index.m3u8', (request, response) => {
      response.type('m3u8').send(buildPlaylist(getQueryString(request)));
    })
    .get('/media/:deviceId/:sequenceNumber.ts', (request, response) => {
      const index = Number(request.params.sequenceNumber) % SEGMENT_COUNT;
      response.type('video/mp2t').sendFile(`segment${index}.m2t`, { root: CLIP_DIRECTORY });
    });
}
