import { setImmediate as yieldEventLoop } from 'node:timers/promises';
import { createGorushGateway } from '@vakta/backend/gateways/gorush';
import { expect, onTestFinished, test } from 'vitest';
import { startGorushStandIn } from '../support/gorushStandIn';

const data = { type: 'alarm', systemId: 'system-1', deviceId: 'device-1' };

function createMessage(token, platform, channel = 'alarm') {
  const id = `${token}:${'0'.repeat(72)}`;
  return { id, token, platform, channel, title: 'Inbrottslarm', body: 'Ytterdörr', data };
}

async function startGateway(hasCriticalAlerts = false) {
  const gorush = await startGorushStandIn();
  onTestFinished(gorush.stop);
  const gateway = createGorushGateway({
    url: gorush.url,
    iosBundleId: 'com.example.vakta',
    hasCriticalAlerts,
  });
  async function sendMessages(messages, signal = new AbortController().signal) {
    return (await gateway.sendPush(messages, signal)).map(({ outcome }) => outcome);
  }
  return { gorush, gateway, sendMessages };
}

test('sends iOS an alert that is time-sensitive and audible unless it reports activity', async () => {
  const { gorush, sendMessages } = await startGateway();
  const alarm = createMessage('a', 'ios');
  expect(await sendMessages([alarm, createMessage('b', 'ios', 'activity')])).toEqual([
    'sent',
    'sent',
  ]);
  expect(gorush.notifications).toEqual([
    {
      notif_id: alarm.id,
      tokens: ['a'],
      platform: 1,
      topic: 'com.example.vakta',
      collapse_id: expect.stringMatching(/^.{1,64}$/),
      priority: 'high',
      push_type: 'alert',
      interruption_level: 'time-sensitive',
      sound: 'alarm.wav',
      title: 'Inbrottslarm',
      message: 'Ytterdörr',
      data: { body: data },
    },
    expect.objectContaining({ interruption_level: 'active' }),
  ]);
  expect(gorush.notifications[1]).not.toHaveProperty('sound');
});

test('marks only an alarm as critical for an app with that entitlement', async () => {
  const { gorush, sendMessages } = await startGateway(true);
  await sendMessages([createMessage('a', 'ios'), createMessage('b', 'ios', 'warning')]);
  expect(gorush.notifications).toMatchObject([
    { interruption_level: 'critical', sound: { critical: 1, name: 'alarm.wav', volume: 1 } },
    { interruption_level: 'time-sensitive', sound: 'default' },
  ]);
});

test('omits the token from the reason of a failure', async () => {
  const { gorush, gateway } = await startGateway();
  gorush.errorByToken.set('f00d', 'Post "https://api.push.apple.com/3/device/f00d": EOF');
  const messages = [createMessage('f00d', 'ios')];
  const [{ reason }] = await gateway.sendPush(messages, new AbortController().signal);
  expect(reason).toBe('Post "https://api.push.apple.com/3/device/[token]": EOF');
});

test('sends Android a data message without a topic', async () => {
  const { gorush, sendMessages } = await startGateway();
  const message = createMessage('a', 'android');
  await sendMessages([message]);
  expect(gorush.notifications).toEqual([
    {
      notif_id: message.id,
      tokens: ['a'],
      platform: 2,
      priority: 'high',
      data: {
        title: 'Inbrottslarm',
        message: 'Ytterdörr',
        channelId: 'alarm',
        tag: message.id,
        body: data,
      },
    },
  ]);
});

test.each([
  ['ios', 'Unregistered', 'invalid_token'],
  ['ios', 'BadDeviceToken', 'invalid_token'],
  ['ios', 'ExpiredProviderToken', 'failed'],
  ['ios', 'DeviceTokenNotForTopic', 'failed'],
  ['android', 'Requested entity was not found.', 'invalid_token'],
  ['android', 'The registration token is not a valid FCM registration token', 'invalid_token'],
  ['android', 'SenderId mismatch', 'failed'],
])('maps the %s error "%s" to %s for that token only', async (platform, error, expectedOutcome) => {
  const { gorush, sendMessages } = await startGateway();
  gorush.errorByToken.set('b', error);
  const messages = [
    createMessage('a', 'android'),
    createMessage('b', platform),
    createMessage('c', 'ios'),
  ];
  expect(await sendMessages(messages)).toEqual(['sent', expectedOutcome, 'sent']);
});

test('fails the messages of a disabled platform and no others', async () => {
  const { gorush, sendMessages } = await startGateway();
  gorush.enabledPlatforms = ['android'];
  const messages = [createMessage('a', 'ios'), createMessage('b', 'android')];
  expect(await sendMessages(messages)).toEqual(['failed', 'sent']);
});

test('splits more than 100 messages into several requests', async () => {
  const { gorush, sendMessages } = await startGateway();
  const messages = Array.from({ length: 201 }, (_value, index) => createMessage(`${index}`, 'ios'));
  expect(await sendMessages(messages)).toEqual(Array(201).fill('sent'));
  expect(new Set(gorush.notifications.map(({ notif_id }) => notif_id)).size).toBe(201);
});

test('reuses its connection', async () => {
  const { gorush, sendMessages } = await startGateway();
  for (const token of ['a', 'b', 'c']) {
    await sendMessages([createMessage(token, 'ios')]);
    await yieldEventLoop();
  }
  expect(gorush.connectionCount).toBe(1);
});

test('sends past a hanging request, which rejects on abort', async () => {
  const { gorush, sendMessages } = await startGateway();
  gorush.hangingPlatforms = ['ios'];
  const controller = new AbortController();
  const hangingSend = sendMessages([createMessage('a', 'ios')], controller.signal);
  expect(await sendMessages([createMessage('b', 'android')])).toEqual(['sent']);
  controller.abort();
  await expect(hangingSend).rejects.toThrow('aborted');
});
