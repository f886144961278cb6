import { hash } from 'node:crypto';
import { ALARM_SOUND_FILE_NAME, type PushChannel } from '@vakta/core';
import { Pool } from 'undici';
import type { PushGateway, PushMessage, PushResult } from './interfaces';

/** gorush's `core.max_notification`. */
const MAX_BATCH_SIZE = 100;
const KEEP_ALIVE_TIMEOUT_MS = 600_000;
// gorush passes on the APNs reason or the FCM error message.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|unregistered|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

interface GorushOptions {
  url: string;
  iosBundleId: string;
  /** The iOS app has Apple's critical alerts entitlement. */
  hasCriticalAlerts: boolean;
}

interface GorushResponse {
  counts: number;
  /** Lists failures only. */
  logs: { notif_id: string; error: string }[];
}

/** iOS has no notification channels, so each push states its own level and sound. */
function getIosPresentation(channel: PushChannel, hasCriticalAlerts: boolean) {
  if (channel === 'activity') return { interruption_level: 'active' };
  if (channel === 'warning') return { interruption_level: 'time-sensitive', sound: 'default' };
  const name = ALARM_SOUND_FILE_NAME;
  return hasCriticalAlerts
    ? { interruption_level: 'critical', sound: { critical: 1, name, volume: 1 } }
    : { interruption_level: 'time-sensitive', sound: name };
}

function buildNotification(message: PushMessage, options: GorushOptions) {
  const { id, token, title, body, channel, data } = message;
  const notification = { notif_id: id, tokens: [token], priority: 'high' };
  // expo-notifications reads custom data from `body`. The tag and the collapse id (at most
  // 64 bytes) make a redelivery replace the earlier notification.
  if (message.platform === 'android') {
    // No `topic`: on Android it broadcasts.
    return {
      ...notification,
      platform: 2,
      data: { title, message: body, channelId: channel, tag: id, body: data },
    };
  }
  return {
    ...notification,
    platform: 1,
    topic: options.iosBundleId,
    collapse_id: hash('sha256', id, 'base64url'),
    push_type: 'alert',
    ...getIosPresentation(channel, options.hasCriticalAlerts),
    title,
    message: body,
    data: { body: data },
  };
}

/** A batch has one platform, because gorush reports a disabled platform only as a lower count. */
function splitIntoBatches(messages: PushMessage[]): PushMessage[][] {
  return [...new Set(messages.map(({ platform }) => platform))].flatMap((platform) => {
    const platformMessages = messages.filter((message) => message.platform === platform);
    return Array.from({ length: Math.ceil(platformMessages.length / MAX_BATCH_SIZE) }, () =>
      platformMessages.splice(0, MAX_BATCH_SIZE),
    );
  });
}

function createResult({ id, token }: PushMessage, error: string | undefined): PushResult {
  if (error === undefined) return { id, outcome: 'sent' };
  // `reason` is logged, and a network error quotes the APNs URL, whose path ends with the token.
  const reason = error.replaceAll(`/${token}`, '/[token]');
  return { id, outcome: INVALID_TOKEN_PATTERN.test(reason) ? 'invalid_token' : 'failed', reason };
}

/** Requires `core.sync: true`, without which gorush reports no failure. */
export function createGorushGateway(options: GorushOptions): PushGateway {
  const { origin, pathname } = new URL(`${options.url}/api/push`);
  // The connection count is unlimited, so that an alarm never queues behind another push.
  const pool = new Pool(origin, { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });

  async function sendBatch(batch: PushMessage[], signal: AbortSignal) {
    const { statusCode, body } = await pool.request({
      method: 'POST',
      path: pathname,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        notifications: batch.map((message) => buildNotification(message, options)),
      }),
      signal,
    });
    const text = await body.text();
    if (statusCode !== 200) throw new Error(`gorush responded with status ${statusCode}`);
    const { counts, logs } = JSON.parse(text) as GorushResponse;
    if (counts !== batch.length) {
      throw new Error(
        `gorush accepted ${counts} of ${batch.length} notifications; enable platform ${batch[0]?.platform}`,
      );
    }
    return logs;
  }

  return {
    async sendPush(messages, signal) {
      const reasonById = new Map<string, string>();
      const errors: unknown[] = [];
      const batches = splitIntoBatches(messages);
      await Promise.all(
        batches.map(async (batch) => {
          try {
            for (const log of await sendBatch(batch, signal)) {
              reasonById.set(log.notif_id, log.error);
            }
          } catch (error) {
            errors.push(error);
            for (const { id } of batch) reasonById.set(id, (error as Error).message);
          }
        }),
      );
      if (errors.length > 0 && errors.length === batches.length) throw errors[0];
      return messages.map((message) => createResult(message, reasonById.get(message.id)));
    },
  };
}
