import { renderContactMessage, type NotificationContent } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { enqueueJobs } from '../../models/jobs';
import { listContacts } from '../../models/notifications/contacts';
import type { LockedSystem } from '../../models/systems/systemLock';
import { queueMessages } from './messages';
import { createPushJob, type Push } from './pushJobs';

/** Warns the members who can disarm that the entry delay is running. */
export function queueEntryWarning(
  transaction: Transaction,
  systemId: string,
  { device, deadline }: { device: { id: string; name: string } | null; deadline: Date },
  now: Date,
): Promise<void> {
  const push: Push = {
    content: {
      type: 'entry_delay',
      deviceName: device?.name ?? null,
      deadline: deadline.toISOString(),
    },
    data: { type: 'entry_delay', systemId, deviceId: device?.id },
    channel: 'warning',
    audience: { permission: 'disarm' },
    expiresAtMs: deadline.getTime(),
  };
  return enqueueJobs(transaction, [createPushJob(push, now)]);
}

async function queueContactSms(
  transaction: Transaction,
  system: LockedSystem,
  content: NotificationContent,
  now: Date,
): Promise<void> {
  const { language } = system;
  const message = {
    channel: 'sms' as const,
    text: renderContactMessage(content, system, language),
    language,
    offlineSystemId: content.type === 'outage' ? system.id : undefined,
  };
  const contacts = await listContacts(transaction, system.id);
  await queueMessages(
    transaction,
    contacts
      .filter((contact) => contact.channels.includes('sms'))
      .map((contact) => ({ ...message, recipient: contact.phone })),
    now,
  );
}

/** Tells the contacts with the SMS channel that an armed panel is still offline. */
export function queueOutageSms(
  transaction: Transaction,
  system: LockedSystem,
  lastSeen: Date,
  now: Date,
): Promise<void> {
  const content = { type: 'outage', lastSeen: lastSeen.toISOString() } as const;
  return queueContactSms(transaction, system, content, now);
}

export function queueRecoverySms(
  transaction: Transaction,
  system: LockedSystem,
  now: Date,
): Promise<void> {
  const event = {
    code: 'fault_cleared',
    params: { fault: 'panel_offline', value: null },
    actorUserId: null,
    actorName: null,
    deviceName: null,
    createdAt: now.toISOString(),
  } as const;
  return queueContactSms(transaction, system, { type: 'event', event }, now);
}
