import { RECENT_EVENT_COUNT, type EventRecord, type EventType } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildIsoTimeSql } from '../isoTime';
import { buildEnqueueJobsSql, type NewJob } from '../jobs';
import { buildJsonArraySql } from '../jsonArray';

export type NewEvent = EventRecord & { memberUserId?: string | null };

const MAX_SEQUENCE_NUMBER = '9223372036854775807';

const EVENT_COLUMNS_SQL = `
  id, system_id AS "systemId", type, code, params, device_id AS "deviceId",
  device_name AS "deviceName", actor_user_id AS "actorUserId", actor_name AS "actorName",
  ${buildIsoTimeSql('created_at')} AS "createdAt", acknowledged_by AS "acknowledgedBy",
  ${buildIsoTimeSql('acknowledged_at')} AS "acknowledgedAt"`;

/** Equals the predicate of the index `events_open_alarms`. */
export const OPEN_ALARM_SQL = `events.type IN ('alarm', 'emergency') AND events.acknowledged_at IS NULL`;

/** A WITH query that inserts the JSON `NewEvent[]` in `$2`. */
export const INSERT_EVENTS_SQL = `inserted_events AS (
  INSERT INTO events (id, system_id, type, code, params, device_id, device_name, actor_user_id,
                      actor_name, member_user_id, created_at)
  SELECT * FROM jsonb_to_recordset($2) AS event (
    id uuid, "systemId" uuid, type text, code text, params jsonb, "deviceId" uuid,
    "deviceName" text, "actorUserId" uuid, "actorName" text, "memberUserId" uuid,
    "createdAt" timestamptz))`;

export async function insertEvents(
  transaction: Transaction,
  events: NewEvent[],
  jobs: NewJob[],
): Promise<void> {
  await transaction.query({
    name: 'insertEvents',
    text: buildEnqueueJobsSql(INSERT_EVENTS_SQL),
    values: [JSON.stringify(jobs), JSON.stringify(events)],
  });
}

export function buildRecentEventsSql(systemIdSql: string): string {
  return buildJsonArraySql(`
    SELECT ${EVENT_COLUMNS_SQL} FROM events WHERE system_id = ${systemIdSql}
    ORDER BY sequence_number DESC LIMIT ${RECENT_EVENT_COUNT}`);
}

export function buildOpenAlarmCountSql(systemIdSql: string): string {
  return `(SELECT count(*)::int FROM events WHERE system_id = ${systemIdSql} AND ${OPEN_ALARM_SQL})`;
}

export async function findSequenceNumber(database: Queryable, systemId: string, eventId: string) {
  const { rows } = await database.query<{ sequenceNumber: string }>({
    name: 'findSequenceNumber',
    text: 'SELECT sequence_number AS "sequenceNumber" FROM events WHERE system_id = $1 AND id = $2',
    values: [systemId, eventId],
  });
  return rows[0]?.sequenceNumber ?? null;
}

type ZonedEventRecord = EventRecord & { timeZone: string };

const TIME_ZONE_SQL = '(SELECT time_zone AS "timeZone" FROM systems WHERE id = $1) AS site';

function buildPageSql(typeConditionSql: string): string {
  return `SELECT * FROM events WHERE system_id = $1 AND sequence_number < $2 AND ${typeConditionSql}
          ORDER BY sequence_number DESC LIMIT $3`;
}

/** Lists events newest first. Empty `types` selects every type. */
export async function listEvents(
  database: Queryable,
  systemId: string,
  page: { types: EventType[]; beforeSequenceNumber: string | null; limit: number },
): Promise<ZonedEventRecord[]> {
  const isFiltered = page.types.length > 0;
  // One index range per type, so the cost is independent of how rare the types are.
  const sourceSql = isFiltered
    ? `unnest($4::text[]) AS event_type, LATERAL (${buildPageSql('type = event_type')})`
    : `(${buildPageSql('true')})`;
  const values = [systemId, page.beforeSequenceNumber ?? MAX_SEQUENCE_NUMBER, page.limit];
  const { rows } = await database.query<ZonedEventRecord>({
    name: isFiltered ? 'listEventsByType' : 'listEvents',
    text: `SELECT ${EVENT_COLUMNS_SQL}, "timeZone" FROM ${TIME_ZONE_SQL}, (
             SELECT events.* FROM ${sourceSql} AS events ORDER BY sequence_number DESC LIMIT $3) AS events
           ORDER BY sequence_number DESC`,
    values: isFiltered ? [...values, page.types] : values,
  });
  return rows;
}

/** Keeps an earlier acknowledgement, and returns the event. */
export async function acknowledgeEvent(
  transaction: Transaction,
  eventId: string,
  userId: string,
  now: Date,
): Promise<EventRecord> {
  const { rows } = await transaction.query<EventRecord>(
    `UPDATE events
     SET acknowledged_by = coalesce(acknowledged_by, $2), acknowledged_at = coalesce(acknowledged_at, $3)
     WHERE id = $1 RETURNING ${EVENT_COLUMNS_SQL}`,
    [eventId, userId, now],
  );
  return rows[0]!;
}

export async function clearAcknowledgement(
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE events SET acknowledged_by = NULL, acknowledged_at = NULL WHERE id = $1',
    [eventId],
  );
}

/** Matches the index `events_invited_address`. `$2` is an array of addresses. */
const INVITED_ADDRESS_SQL = `type = 'member' AND member_user_id IS NULL AND params ->> 'memberName' = ANY ($2)`;

/** Attributes a system's invitation events to the user, who may change `addresses` later. */
export async function linkInvitationEvents(
  transaction: Transaction,
  systemId: string,
  userId: string,
  addresses: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE events SET member_user_id = $1 WHERE system_id = $3 AND ${INVITED_ADDRESS_SQL}`,
    [userId, addresses, systemId],
  );
}

/** Removes a user's name, and the `addresses` that the user was invited by, from all history. */
export async function eraseUserFromEvents(
  transaction: Transaction,
  userId: string,
  addresses: string[],
): Promise<void> {
  // An event can name two users, whose deletions must lock their common rows in the same order.
  await transaction.query(
    `SELECT FROM events WHERE actor_user_id = $1 OR member_user_id = $1 OR (${INVITED_ADDRESS_SQL})
     ORDER BY id FOR UPDATE`,
    [userId, addresses],
  );
  await transaction.query('UPDATE events SET actor_name = NULL WHERE actor_user_id = $1', [userId]);
  await transaction.query(
    `UPDATE events SET params = params || '{"memberName": null}'
     WHERE member_user_id = $1 OR (${INVITED_ADDRESS_SQL})`,
    [userId, addresses],
  );
}

/** Deletes at most `batchSize` of a system's events, and returns how many. */
export async function deleteEventBatch(
  database: Queryable,
  systemId: string,
  batchSize: number,
): Promise<number> {
  const { rowCount } = await database.query(
    'DELETE FROM events WHERE id = ANY (ARRAY(SELECT id FROM events WHERE system_id = $1 LIMIT $2))',
    [systemId, batchSize],
  );
  return rowCount ?? 0;
}
