import type { Clock } from '@vakta/backend/clock';
import type {
  CallOutcome,
  Gateways,
  PushMessage,
  PushResult,
} from '@vakta/backend/gateways/interfaces';
import type { SentMessage } from '../controlApi';

export const GATEWAY_BEHAVIORS = ['succeed', 'fail', 'invalid_token', 'busy', 'no_answer'] as const;
type GatewayBehavior = (typeof GATEWAY_BEHAVIORS)[number];

/** Gateways that record what they send, with a scriptable outcome per channel and recipient. */
export function createFakeGateways(clock: Clock) {
  const messages: SentMessage[] = [];
  const behaviors = new Map<string, GatewayBehavior>();

  function getBehavior(channel: SentMessage['channel'], recipient: string): GatewayBehavior {
    return behaviors.get(`${channel}:${recipient}`) ?? 'succeed';
  }

  function recordMessage(message: Omit<SentMessage, 'sentAt'>): void {
    if (getBehavior(message.channel, message.recipient) === 'fail') {
      throw new Error(`scripted ${message.channel} gateway failure`);
    }
    messages.push({ ...message, sentAt: new Date(clock.now()).toISOString() });
  }

  function sendPushMessage({ id, token, title, body, data, channel }: PushMessage): PushResult {
    const behavior = getBehavior('push', token);
    if (behavior === 'invalid_token') return { id, outcome: 'invalid_token' };
    if (behavior === 'fail') {
      return { id, outcome: 'failed', reason: 'scripted push gateway failure' };
    }
    recordMessage({
      id,
      channel: 'push',
      recipient: token,
      text: `${title}\n${body}`,
      data,
      pushChannel: channel,
    });
    return { id, outcome: 'sent' };
  }

  const gateways: Gateways = {
    push: { sendPush: async (pushMessages) => pushMessages.map(sendPushMessage) },
    sms: {
      sendSms: async ({ id, phone, text }) =>
        recordMessage({ id, channel: 'sms', recipient: phone, text }),
    },
    voice: {
      async placeCall({ id, phone, text }): Promise<CallOutcome> {
        recordMessage({ id, channel: 'voice', recipient: phone, text });
        const behavior = getBehavior('voice', phone);
        return behavior === 'busy' || behavior === 'no_answer' ? behavior : 'answered';
      },
    },
    email: {
      sendEmail: async ({ id, address, subject, text }) =>
        recordMessage({ id, channel: 'email', recipient: address, text: `${subject}\n${text}` }),
    },
  };

  return {
    gateways,
    messages,
    setBehavior(
      channel: SentMessage['channel'],
      recipient: string,
      behavior: GatewayBehavior,
    ): void {
      behaviors.set(`${channel}:${recipient}`, behavior);
    },
  };
}
