import type { Transaction } from '../../db/transaction';
import { buildIsoTimeSql } from '../isoTime';
import { buildJsonArraySql } from '../jsonArray';

export function buildAcknowledgementsSql(incidentIdSql: string): string {
  return buildJsonArraySql(`
    SELECT user_id AS "userId", users.name AS "userName", is_responding AS "isResponding",
           ${buildIsoTimeSql('acknowledged_at')} AS "acknowledgedAt"
    FROM acknowledgements JOIN users ON users.id = user_id
    WHERE incident_id = ${incidentIdSql} ORDER BY acknowledged_at`);
}

/** Stores a member's acknowledgement. An undefined `isResponding` keeps the stored value. */
export async function upsertAcknowledgement(
  transaction: Transaction,
  acknowledgement: { incidentId: string; userId: string; isResponding: boolean | undefined },
  now: Date,
): Promise<{ wasResponding: boolean }> {
  const { rows } = await transaction.query<{ wasResponding: boolean }>(
    // The subquery reads the snapshot from before the statement.
    `INSERT INTO acknowledgements AS stored (incident_id, user_id, is_responding, acknowledged_at)
     VALUES ($1, $2, coalesce($3, false), $4)
     ON CONFLICT (incident_id, user_id) DO UPDATE
     SET is_responding = coalesce($3, stored.is_responding), acknowledged_at = $4
     RETURNING EXISTS (
       SELECT FROM acknowledgements WHERE incident_id = $1 AND user_id = $2 AND is_responding
     ) AS "wasResponding"`,
    [acknowledgement.incidentId, acknowledgement.userId, acknowledgement.isResponding, now],
  );
  return rows[0]!;
}
