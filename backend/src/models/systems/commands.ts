import type { Command, CommandRequest } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildIsoTimeSql } from '../isoTime';

type CommandOutcome = Pick<Command, 'status' | 'failureReason' | 'incidentId'>;

interface NewCommand extends Pick<Command, 'id' | 'systemId' | 'issuedBy'> {
  request: CommandRequest;
  idempotencyKey?: string;
  /** Set for a command that needs no ack. */
  outcome?: CommandOutcome;
}

const COMMAND_COLUMNS_SQL = `
  id, system_id AS "systemId", issued_by AS "issuedBy", action, payload, status,
  ${buildIsoTimeSql('created_at')} AS "createdAt", ${buildIsoTimeSql('completed_at')} AS "completedAt",
  failure_reason AS "failureReason", incident_id AS "incidentId", device_id AS "deviceId"`;

/** Replaces the nulls of optional fields with undefined. */
function toCommand(row: Command): Command {
  return {
    ...row,
    failureReason: row.failureReason ?? undefined,
    incidentId: row.incidentId ?? undefined,
    deviceId: row.deviceId ?? undefined,
  };
}

export async function insertCommand(
  transaction: Transaction,
  { id, systemId, issuedBy, idempotencyKey, request, outcome }: NewCommand,
  now: Date,
): Promise<Command> {
  const { rows } = await transaction.query<Command>({
    name: 'insertCommand',
    text: `INSERT INTO commands (id, system_id, issued_by, idempotency_key, action, payload,
                                 created_at, status, failure_reason, incident_id, completed_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) RETURNING ${COMMAND_COLUMNS_SQL}`,
    values: [
      id,
      systemId,
      issuedBy,
      idempotencyKey,
      request.action,
      request.payload,
      now,
      outcome?.status ?? 'pending',
      outcome?.failureReason,
      outcome?.incidentId,
      outcome && now,
    ],
  });
  return toCommand(rows[0]!);
}

export async function findCommand(
  database: Queryable,
  systemId: string,
  commandId: string,
): Promise<Command | null> {
  const { rows } = await database.query<Command>({
    name: 'findCommand',
    text: `SELECT ${COMMAND_COLUMNS_SQL} FROM commands WHERE id = $2 AND system_id = $1`,
    values: [systemId, commandId],
  });
  return rows[0] ? toCommand(rows[0]) : null;
}

export async function findCommandByKey(
  database: Queryable,
  systemId: string,
  issuedBy: string | null,
  idempotencyKey: string,
): Promise<Command | null> {
  const { rows } = await database.query<Command>({
    name: 'findCommandByKey',
    text: `SELECT ${COMMAND_COLUMNS_SQL} FROM commands
           WHERE system_id = $1 AND issued_by = $2 AND idempotency_key = $3`,
    values: [systemId, issuedBy, idempotencyKey],
  });
  return rows[0] ? toCommand(rows[0]) : null;
}

export async function updateCommandOutcome(
  transaction: Transaction,
  commandId: string,
  { status, failureReason }: CommandOutcome,
  now: Date,
): Promise<void> {
  await transaction.query({
    name: 'completeCommand',
    text: 'UPDATE commands SET status = $2, failure_reason = $3, completed_at = $4 WHERE id = $1',
    values: [commandId, status, failureReason, now],
  });
}

export async function setCommandDevice(
  transaction: Transaction,
  commandId: string,
  deviceId: string,
): Promise<void> {
  await transaction.query('UPDATE commands SET device_id = $2 WHERE id = $1', [
    commandId,
    deviceId,
  ]);
}

export async function deleteCommandsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.query('DELETE FROM commands WHERE completed_at < $1', [cutoff]);
}
