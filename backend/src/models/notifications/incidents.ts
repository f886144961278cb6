import {
  MAX_UNACKNOWLEDGED_INCIDENT_COUNT,
  type Incident,
  type IncidentKind,
  type IncidentSummary,
  type IncidentTrigger,
} from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildActiveMembershipSql } from '../accounts/access';
import { buildIsoTimeSql } from '../isoTime';
import { buildEnqueueJobsSql, type NewJob } from '../jobs';
import { buildJsonArraySql } from '../jsonArray';
import { buildAcknowledgementsSql } from './acknowledgements';
import { buildDeliveriesSql } from './deliveries';
import { INSERT_EVENTS_SQL, OPEN_ALARM_SQL, type NewEvent } from './events';

export interface IncidentRecord extends IncidentSummary {
  /** When everyone was last notified of a trigger. Repeats do not count. */
  notifiedAt: string;
  notifiedTrigger: IncidentTrigger;
  resolvedByUserId: string | null;
}

const SUMMARY_COLUMNS_SQL = `
  incidents.id, incidents.system_id AS "systemId", incidents.kind, incidents.triggers,
  ${buildIsoTimeSql('events.created_at')} AS "startedAt",
  events.actor_user_id AS "senderId", events.actor_name AS "senderName",
  events.acknowledged_at IS NOT NULL AS "isAcknowledged",
  ${buildIsoTimeSql('resolution.created_at')} AS "resolvedAt",
  resolution.actor_name AS "resolvedByName"`;

const TABLES_SQL = `
  incidents JOIN events ON events.id = incidents.id
  LEFT JOIN events AS resolution ON resolution.id = incidents.resolution_event_id`;

/** Oldest first. */
export function buildActiveIncidentsSql(systemIdSql: string): string {
  return buildJsonArraySql(`
    SELECT ${SUMMARY_COLUMNS_SQL} FROM ${TABLES_SQL}
    WHERE incidents.system_id = ${systemIdSql} AND resolution_event_id IS NULL
    ORDER BY events.sequence_number`);
}

/** Resolved incidents that nobody has acknowledged, newest first. */
export function buildUnacknowledgedIncidentsSql(systemIdSql: string): string {
  return buildJsonArraySql(`
    SELECT ${SUMMARY_COLUMNS_SQL} FROM ${TABLES_SQL}
    WHERE events.system_id = ${systemIdSql} AND ${OPEN_ALARM_SQL} AND resolution_event_id IS NOT NULL
    ORDER BY events.sequence_number DESC LIMIT ${MAX_UNACKNOWLEDGED_INCIDENT_COUNT}`);
}

/** Inserts an incident, its opening `event` and its `jobs` in one round trip. */
export async function insertIncident(
  transaction: Transaction,
  { kind, trigger }: { kind: IncidentKind; trigger: IncidentTrigger },
  event: NewEvent,
  jobs: NewJob[],
): Promise<void> {
  await transaction.query({
    name: 'insertIncident',
    text: buildEnqueueJobsSql(
      INSERT_EVENTS_SQL,
      `inserted_incident AS (
         INSERT INTO incidents (id, system_id, kind, triggers, notified_trigger, notified_at)
         VALUES ($3, $4, $5, jsonb_build_array($6::jsonb), $6, $7))`,
    ),
    values: [
      JSON.stringify(jobs),
      JSON.stringify([event]),
      event.id,
      event.systemId,
      kind,
      trigger,
      event.createdAt,
    ],
  });
}

export async function findIncidentRecord(
  database: Queryable,
  systemId: string,
  incidentId: string,
) {
  const { rows } = await database.query<IncidentRecord>({
    name: 'findIncidentRecord',
    text: `SELECT ${SUMMARY_COLUMNS_SQL}, notified_trigger AS "notifiedTrigger",
                  ${buildIsoTimeSql('notified_at')} AS "notifiedAt",
                  resolution.actor_user_id AS "resolvedByUserId"
           FROM ${TABLES_SQL} WHERE incidents.system_id = $1 AND incidents.id = $2`,
    values: [systemId, incidentId],
  });
  return rows[0] ?? null;
}

const MEMBERS_SQL = buildJsonArraySql(`
  SELECT users.id AS "userId", users.name,
         EXISTS (SELECT FROM sessions WHERE user_id = users.id AND push_token IS NOT NULL) AS "hasPushToken"
  FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.system_id = $1 AND ${buildActiveMembershipSql('$3')}
  ORDER BY users.name, users.id`);

export async function findIncident(
  database: Queryable,
  systemId: string,
  incidentId: string,
  now: Date,
) {
  const { rows } = await database.query<Incident>({
    name: 'findIncident',
    text: `SELECT ${SUMMARY_COLUMNS_SQL}, position, ${MEMBERS_SQL} AS members,
                  ${buildAcknowledgementsSql('$2')} AS acknowledgements,
                  ${buildDeliveriesSql('$2')} AS deliveries
           FROM ${TABLES_SQL} WHERE incidents.system_id = $1 AND incidents.id = $2`,
    values: [systemId, incidentId, now],
  });
  return rows[0] ?? null;
}

export async function updateTriggers(
  transaction: Transaction,
  incident: Pick<IncidentRecord, 'id' | 'triggers' | 'notifiedTrigger' | 'notifiedAt'>,
): Promise<void> {
  await transaction.query(
    'UPDATE incidents SET triggers = $2, notified_trigger = $3, notified_at = $4 WHERE id = $1',
    [incident.id, JSON.stringify(incident.triggers), incident.notifiedTrigger, incident.notifiedAt],
  );
}

export async function updatePosition(
  transaction: Transaction,
  incidentId: string,
  position: Incident['position'],
): Promise<void> {
  await transaction.query('UPDATE incidents SET position = $2 WHERE id = $1', [
    incidentId,
    position,
  ]);
}

export async function markIncidentResolved(
  transaction: Transaction,
  incidentId: string,
  resolutionEventId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE incidents SET resolution_event_id = $2, position = NULL WHERE id = $1',
    [incidentId, resolutionEventId],
  );
}
