import { renderContactMessage } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { listContacts } from '../../models/contacts';
import { enqueueJobs } from '../../models/jobs';
import type { LockedSystem } from '../../models/systemLock';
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

/** Tells the contacts with the SMS channel that an armed panel is still offline. */
export async function queueOutageSms(
  transaction: Transaction,
  system: Pick<LockedSystem, 'id' | 'name' | 'timeZone' | 'language'>,
  lastSeen: Date,
  now: Date,
): Promise<void> {
  const { language } = system;
  const text = renderContactMessage(
    { type: 'outage', lastSeen: lastSeen.toISOString() },
    system,
    language,
  );
  const contacts = await listContacts(transaction, system.id);
  await queueMessages(
    transaction,
    contacts
      .filter((contact) => contact.channels.includes('sms'))
      .map((contact) => ({ channel: 'sms', recipient: contact.phone, text, language })),
    now,
  );
}
