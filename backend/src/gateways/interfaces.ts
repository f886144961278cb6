import type { Language, PushChannel, PushData, PushPlatform } from '@vakta/core';

// Every message `id` is stable across retries. Every call rejects if the gateway
// is unreachable or refuses it, and when `signal` aborts.

export interface PushMessage {
  id: string;
  token: string;
  platform: PushPlatform;
  channel: PushChannel;
  title: string;
  body: string;
  data: PushData;
}

export interface PushResult {
  id: string;
  outcome: 'sent' | 'invalid_token' | 'failed';
  reason?: string;
}

export interface PushGateway {
  /** Resolves with one result per message, in the order of `messages`. */
  sendPush(messages: PushMessage[], signal: AbortSignal): Promise<PushResult[]>;
}

interface SmsMessage {
  /** Identifies the message in the gateway's delivery report. */
  id: string;
  phone: string;
  text: string;
}

export interface SmsGateway {
  /** Resolves once the gateway has accepted the message. */
  sendSms(message: SmsMessage, signal: AbortSignal): Promise<void>;
}

export interface VoiceMessage extends SmsMessage {
  language: Language;
}

export type CallOutcome = 'answered' | 'busy' | 'no_answer';

export interface VoiceGateway {
  /** Resolves when the call has ended. */
  placeCall(message: VoiceMessage, signal: AbortSignal): Promise<CallOutcome>;
}

interface EmailMessage {
  id: string;
  address: string;
  subject: string;
  text: string;
}

export interface EmailGateway {
  sendEmail(message: EmailMessage, signal: AbortSignal): Promise<void>;
}

export interface Gateways {
  push: PushGateway;
  sms: SmsGateway;
  voice: VoiceGateway;
  email: EmailGateway;
}
