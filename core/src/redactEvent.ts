import { hasPermission, type Role } from './permissions';
import type { EventRecord } from './schemas/events';
import { isEmailAddress } from './validation';

/** Keeps enough of `address` to distinguish two invitations. */
function maskAddress(address: string): string {
  return isEmailAddress(address) ? `${address[0]}•••@•••` : `•••${address.slice(-2)}`;
}

/** Removes the alarm contacts and invited addresses that `role` has no permission to list. */
export function redactEvent(event: EventRecord, role: Role): EventRecord {
  if (event.code === 'contacts_changed' && !hasPermission(role, 'manageSettings')) {
    return { ...event, params: { oldContacts: [], newContacts: [] } };
  }
  const { params } = event;
  if ('isInvitation' in params && params.memberName && !hasPermission(role, 'manageMembers')) {
    const memberName = maskAddress(params.memberName);
    return { ...event, params: { ...params, memberName } } as EventRecord;
  }
  return event;
}
