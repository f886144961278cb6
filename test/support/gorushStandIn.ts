import { createServer } from 'node:http';
import express from 'express';
import { listenOnLoopback } from './listenOnLoopback';

const PLATFORM_NAMES = { 1: 'ios', 2: 'android' };

/** Responds as gorush 1.23 does with `core.sync: true` (router/server.go, logx/log.go). */
export async function startGorushStandIn() {
  const gorush = {
    notifications: [],
    connectionCount: 0,
    enabledPlatforms: ['ios', 'android'],
    hangingPlatforms: [],
    /** The APNs reason or FCM error message for a token. */
    errorByToken: new Map(),
  };

  const app = express().post('/api/push', express.json({ limit: '1mb' }), (request, response) => {
    const { notifications = [] } = request.body;
    const hasTargets = notifications.every(({ tokens }) => tokens?.length > 0);
    if (notifications.length === 0 || notifications.length > 100 || !hasTargets) {
      return response.status(400).json({ code: 400, message: 'invalid notifications' });
    }
    const selectPlatforms = (names) =>
      notifications.filter(({ platform }) => names.includes(PLATFORM_NAMES[platform]));
    if (selectPlatforms(gorush.hangingPlatforms).length > 0) return;

    const accepted = selectPlatforms(gorush.enabledPlatforms);
    gorush.notifications.push(...accepted);
    const results = accepted.flatMap(({ notif_id, platform, tokens }) =>
      tokens.map((token) => ({
        notif_id,
        type: 'failed-push',
        platform: PLATFORM_NAMES[platform],
        token: '*'.repeat(token.length),
        error: gorush.errorByToken.get(token),
      })),
    );
    response.json({
      success: 'ok',
      counts: results.length,
      logs: results.filter(({ error }) => error),
    });
  });
  const server = createServer(app).on('connection', () => (gorush.connectionCount += 1));

  return Object.assign(gorush, {
    url: `http://${await listenOnLoopback(server)}`,
    stop: () => server.close().closeAllConnections(),
  });
}
