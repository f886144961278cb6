import type { Delivery, DeliveryStatus, Incident } from '@vakta/core';

export type RecipientStatus =
  | DeliveryStatus
  | 'responding'
  | 'acknowledged'
  | 'push_sent'
  | 'calling'
  | 'push_off'
  | 'not_notified';

export interface Recipient {
  id: string;
  name: string;
  status: RecipientStatus;
}

const REACHED_STATUSES: RecipientStatus[] = [
  'responding',
  'acknowledged',
  'push_sent',
  'sent',
  'delivered',
  'answered',
];

export function isReached({ status }: { status: RecipientStatus }): boolean {
  return REACHED_STATUSES.includes(status);
}

export function getDeliveryStatus({ channel, status }: Delivery): RecipientStatus {
  if (channel === 'push' && status === 'sent') return 'push_sent';
  return channel === 'voice' && status === 'pending' ? 'calling' : status;
}

/** Newest first. The follow-up about the end of an incident is not an alert. */
function listAlerts({ deliveries }: Incident, recipientId: string): Delivery[] {
  return deliveries
    .filter((delivery) => delivery.recipientId === recipientId && delivery.purpose !== 'resolved')
    .reverse();
}

/** Every member except an emergency's sender. One reached phone counts for its member. */
export function listMemberRecipients(incident: Incident): (Recipient & { updatedAt?: string })[] {
  return incident.members
    .filter(({ userId }) => userId !== incident.senderId)
    .map(({ userId: id, name, hasPushToken }) => {
      const acknowledgement = incident.acknowledgements.find(({ userId }) => userId === id);
      if (acknowledgement) {
        const status =
          acknowledgement.isResponding && !incident.resolvedAt ? 'responding' : 'acknowledged';
        return { id, name, status, updatedAt: acknowledgement.acknowledgedAt };
      }
      const alerts = listAlerts(incident, id);
      const alert = alerts.find(isReached) ?? alerts[0];
      if (!alert) return { id, name, status: hasPushToken ? 'not_notified' : 'push_off' };
      return { id, name, status: getDeliveryStatus(alert), updatedAt: alert.updatedAt };
    });
}

/** Contacts in the order of their first attempt, each with the best outcome so far. */
export function listContactRecipients(
  incident: Incident,
): (Recipient & { attempts: Delivery[] })[] {
  const deliveries = incident.deliveries.filter(({ channel }) => channel !== 'push');
  const namesById = new Map(
    deliveries.map((delivery) => [delivery.recipientId, delivery.recipientName]),
  );
  return [...namesById].map(([id, name]) => {
    const alerts = listAlerts(incident, id);
    const findAlert = (status: RecipientStatus) =>
      alerts.find((alert) => getDeliveryStatus(alert) === status);
    const alert =
      findAlert('answered') ?? findAlert('calling') ?? alerts.find(isReached) ?? alerts[0];
    return {
      id,
      name,
      status: alert ? getDeliveryStatus(alert) : 'not_notified',
      attempts: deliveries.filter(({ recipientId }) => recipientId === id),
    };
  });
}
