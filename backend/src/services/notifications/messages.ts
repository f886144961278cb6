import type { Language } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/pool';
import type { CallOutcome, Gateways } from '../../gateways/interfaces';
import { createJob, enqueueJobs, type JobType } from '../../models/jobs';
import { callGateway } from './callGateway';

export interface Message {
  channel: 'sms' | 'voice' | 'email';
  /** A phone number or email address. */
  recipient: string;
  subject?: string;
  text: string;
  language: Language;
  /** A queued message is dropped once this system's panel is online. */
  offlineSystemId?: string;
  /** A queued message is dropped once this invitation is no longer pending. */
  invitationId?: string;
}

export type MessageJob = Message & { retryCount: number };
export type MessageOutcome = 'sent' | 'failed' | CallOutcome;

export const MESSAGE_JOB_BY_CHANNEL: Record<Message['channel'], JobType<MessageJob>> = {
  sms: 'sms_message',
  voice: 'voice_message',
  email: 'email_message',
};

async function dispatchMessage(
  gateways: Gateways,
  { id, channel, recipient, subject = '', text, language }: Message & { id: string },
  signal: AbortSignal,
): Promise<MessageOutcome> {
  if (channel === 'voice') {
    return gateways.voice.placeCall({ id, phone: recipient, text, language }, signal);
  }
  if (channel === 'sms') await gateways.sms.sendSms({ id, phone: recipient, text }, signal);
  else await gateways.email.sendEmail({ id, address: recipient, subject, text }, signal);
  return 'sent';
}

/** Makes one attempt. A gateway failure or timeout resolves with `failed`. */
export async function sendMessage(
  context: ServerContext,
  message: Message & { id: string },
  stopSignal?: AbortSignal,
): Promise<MessageOutcome> {
  const { channel } = message;
  const sendRequest = (signal: AbortSignal) => dispatchMessage(context.gateways, message, signal);
  const outcome = (await callGateway(context, channel, sendRequest, stopSignal)) ?? 'failed';
  context.metrics.deliveriesTotal.inc({ channel, outcome });
  return outcome;
}

/** Queues `messages` for delivery with retries. Their text is stored until it is sent. */
export function queueMessages(database: Queryable, messages: Message[], now: Date): Promise<void> {
  return enqueueJobs(
    database,
    messages.map((message) =>
      createJob(
        MESSAGE_JOB_BY_CHANNEL[message.channel],
        { ...message, retryCount: 0 },
        now.getTime(),
      ),
    ),
  );
}
