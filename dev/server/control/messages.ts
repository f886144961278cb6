import { randomUUID } from 'node:crypto';
import { createEnumField, parseInput, type PushData } from '@vakta/core';
import { Router } from 'express';
import { mixed, object, string } from 'yup';
import { MESSAGE_CHANNELS, type PushRecipient } from '../../controlApi';
import type { DevContext } from '../devContext';
import { GATEWAY_BEHAVIORS } from '../fakeGateways';

const behaviorSchema = object({
  channel: createEnumField(MESSAGE_CHANNELS).required(),
  recipient: string().required(),
  behavior: createEnumField(GATEWAY_BEHAVIORS).required(),
});

const scriptedPushSchema = object({
  token: string().required(),
  title: string().required(),
  body: string().required(),
  channel: createEnumField(['alarm', 'warning', 'activity']).default('alarm'),
  data: mixed<PushData>().required(),
});

export function createMessageRouter({ fakeGateways, context }: DevContext): Router {
  return Router()
    .get('/messages', (request, response) => {
      const { recipient } = request.query;
      response.json({
        items: fakeGateways.messages.filter(
          (message) => !recipient || message.recipient === recipient,
        ),
      });
    })
    .get('/push-recipients', async (_request, response) => {
      const { rows } = await context.pool.query<PushRecipient>(
        `SELECT push_token AS token, name FROM sessions JOIN users ON users.id = user_id
         WHERE push_token IS NOT NULL`,
      );
      response.json({ items: rows });
    })
    .post('/pushes', async (request, response) => {
      const push = parseInput(scriptedPushSchema, request.body);
      await fakeGateways.gateways.push.sendPush(
        [{ ...push, id: randomUUID(), platform: 'android' }],
        new AbortController().signal,
      );
      response.status(204).end();
    })
    .post('/gateways/behavior', (request, response) => {
      const { channel, recipient, behavior } = parseInput(behaviorSchema, request.body);
      fakeGateways.setBehavior(channel, recipient, behavior);
      response.status(204).end();
    });
}
