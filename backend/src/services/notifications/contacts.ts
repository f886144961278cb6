import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  renderContactMessage,
  VaktaError,
  type AlarmContact,
  type ContactRequest,
  type ContactSnapshot,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { listContacts, replaceContacts } from '../../models/notifications/contacts';
import { recordEvents } from '../events/recordEvents';
import { runAsMember } from '../members/runAsMember';
import { consumeRateLimit } from '../rateLimits';
import { queueMessages } from './messages';

function toSnapshot({ label, phone, channels }: ContactSnapshot): ContactSnapshot {
  return { label, phone, channels };
}

/** Replaces a system's ordered contacts. A contact keeps its id as long as it keeps its number. */
export function saveContacts(
  context: ServerContext,
  requester: Requester,
  requests: ContactRequest[],
): Promise<AlarmContact[]> {
  const { systemId } = requester;
  return runAsMember(context, requester, 'manageSettings', async ({ transaction, actor, now }) => {
    const storedContacts = await listContacts(transaction, systemId);
    const params = {
      oldContacts: storedContacts.map(toSnapshot),
      newContacts: requests.map(toSnapshot),
    };
    if (isDeepStrictEqual(params.oldContacts, params.newContacts)) return storedContacts;

    const contacts = params.newContacts.map((contact, order) => ({
      id: storedContacts.find(({ phone }) => phone === contact.phone)?.id ?? randomUUID(),
      systemId,
      ...contact,
      order,
    }));
    await replaceContacts(transaction, systemId, contacts);
    await recordEvents(transaction, systemId, [{ code: 'contacts_changed', params, actor }], now);
    return contacts;
  });
}

/** Queues a message marked as a test on each of a contact's channels. */
export async function queueContactTest(
  context: ServerContext,
  requester: Requester,
  contactId: string,
): Promise<void> {
  const { systemId } = requester;
  const contact = (await listContacts(context.pool, systemId)).find(({ id }) => id === contactId);
  if (!contact) throw new VaktaError('not_found', 'contactId matches no contact of this system');
  await consumeRateLimit(context, 'contactTestsPerSystem', systemId);

  await runAsMember(context, requester, 'manageSettings', async (scope) => {
    const { transaction, system, actor, now } = scope;
    const { language } = system;
    const text = renderContactMessage(
      { type: 'contact_test', actorName: actor.name },
      system,
      language,
    );
    await queueMessages(
      transaction,
      contact.channels.map((channel) => ({ channel, recipient: contact.phone, text, language })),
      now,
    );
    const params = { label: contact.label };
    await recordEvents(transaction, systemId, [{ code: 'contact_tested', params, actor }], now);
  });
}
