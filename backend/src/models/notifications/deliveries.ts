import type { ContactChannel, Delivery, DeliveryStatus } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildIsoTimeSql } from '../isoTime';
import { buildJsonArraySql } from '../jsonArray';

type DeliveryFields = Pick<Delivery, 'id' | 'purpose' | 'recipientId' | 'status'>;

type PushDelivery = DeliveryFields & { channel: 'push' };

export interface ContactDelivery extends DeliveryFields {
  channel: ContactChannel;
  label: string;
  phone: string;
  messageId: string;
  retryCount: number;
}

export type DeliveryRecord = (PushDelivery | ContactDelivery) & { updatedAt: Date };

const DELIVERY_COLUMNS_SQL = `
  deliveries.id, channel, purpose, recipient_id AS "recipientId", status, label, phone,
  message_id AS "messageId", retry_count AS "retryCount", updated_at AS "updatedAt"`;

/** Pushes to a deleted account are omitted. */
export function buildDeliveriesSql(incidentIdSql: string): string {
  return buildJsonArraySql(`
    SELECT deliveries.id, channel, purpose, recipient_id AS "recipientId",
           coalesce(label, users.name) AS "recipientName", status,
           ${buildIsoTimeSql('updated_at')} AS "updatedAt"
    FROM deliveries LEFT JOIN users ON users.id = recipient_id
    WHERE incident_id = ${incidentIdSql} AND coalesce(label, users.name) IS NOT NULL
    ORDER BY deliveries.sequence_number`);
}

export async function insertDeliveries(
  transaction: Transaction,
  incidentId: string,
  deliveries: (PushDelivery | ContactDelivery)[],
  now: Date,
): Promise<void> {
  await transaction.query({
    name: 'insertDeliveries',
    text: `INSERT INTO deliveries (incident_id, updated_at, id, channel, purpose, recipient_id, status,
                                   label, phone, message_id, retry_count)
           SELECT $1, $2, * FROM jsonb_to_recordset($3) AS delivery (
             id uuid, channel text, purpose text, "recipientId" uuid, status text,
             label text, phone text, "messageId" uuid, "retryCount" integer)`,
    values: [incidentId, now, JSON.stringify(deliveries)],
  });
}

export async function listDeliveries(transaction: Transaction, incidentId: string) {
  const { rows } = await transaction.query<DeliveryRecord>({
    name: 'listDeliveries',
    text: `SELECT ${DELIVERY_COLUMNS_SQL} FROM deliveries WHERE incident_id = $1 ORDER BY sequence_number`,
    values: [incidentId],
  });
  return rows;
}

/** Finds the latest attempt that passed the SMS `messageId` to the gateway. */
export async function findSmsAttempt(database: Queryable, messageId: string) {
  const { rows } = await database.query<{ id: string; incidentId: string; systemId: string }>(
    `SELECT deliveries.id, incident_id AS "incidentId", system_id AS "systemId"
     FROM deliveries JOIN incidents ON incidents.id = incident_id
     WHERE message_id = $1 AND channel = 'sms' AND status NOT IN ('queued', 'cancelled')
     ORDER BY sequence_number DESC LIMIT 1`,
    [messageId],
  );
  return rows[0] ?? null;
}

/** Returns the updated delivery, or null if its status is none of `expectedStatuses`. */
export async function updateDeliveryStatus(
  transaction: Transaction,
  deliveryId: string,
  expectedStatuses: DeliveryStatus[],
  status: DeliveryStatus,
  now: Date,
): Promise<ContactDelivery | null> {
  const { rows } = await transaction.query<ContactDelivery>({
    name: 'updateDeliveryStatus',
    text: `UPDATE deliveries SET status = $3, updated_at = $4 WHERE id = $1 AND status = ANY ($2)
           RETURNING ${DELIVERY_COLUMNS_SQL}`,
    values: [deliveryId, expectedStatuses, status, now],
  });
  return rows[0] ?? null;
}

export async function cancelQueuedCalls(
  transaction: Transaction,
  incidentId: string,
  purposes: Delivery['purpose'][],
  now: Date,
): Promise<void> {
  await transaction.query(
    `UPDATE deliveries SET status = 'cancelled', updated_at = $3
     WHERE incident_id = $1 AND channel = 'voice' AND status = 'queued' AND purpose = ANY ($2)`,
    [incidentId, purposes, now],
  );
}

/** Cancels a queued alert whose contact was removed or no longer has its channel. */
export async function cancelUnlistedContactAlert(
  transaction: Transaction,
  deliveryId: string,
  now: Date,
): Promise<void> {
  await transaction.query({
    name: 'cancelUnlistedContactAlert',
    text: `UPDATE deliveries SET status = 'cancelled', updated_at = $2
           WHERE id = $1 AND status = 'queued' AND purpose <> 'resolved' AND NOT EXISTS (
             SELECT FROM alarm_contacts JOIN incidents USING (system_id)
             WHERE incidents.id = incident_id AND alarm_contacts.phone = deliveries.phone
               AND channel = ANY (channels))`,
    values: [deliveryId, now],
  });
}

export async function cancelSmsRetries(
  transaction: Transaction,
  messageId: string,
  now: Date,
): Promise<void> {
  await transaction.query(
    `UPDATE deliveries SET status = 'cancelled', updated_at = $2
     WHERE message_id = $1 AND channel = 'sms' AND status = 'queued'`,
    [messageId, now],
  );
}
