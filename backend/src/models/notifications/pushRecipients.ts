import type { ArmMode, Language, PushPlatform, Role } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import { buildActiveMembershipSql } from '../accounts/access';

/** One signed-in phone, with the fields of the system that its push needs. */
export interface PushRecipient {
  sessionId: string;
  token: string;
  platform: PushPlatform;
  userId: string;
  language: Language;
  systemName: string;
  timeZone: string;
  armMode: ArmMode;
}

function buildRecipientsSql(userConditionSql: string): string {
  return `SELECT sessions.id AS "sessionId", push_token AS token, push_platform AS platform,
                 users.id AS "userId", users.language, systems.name AS "systemName",
                 time_zone AS "timeZone", arm_mode AS "armMode"
          FROM systems, users JOIN sessions ON sessions.user_id = users.id
          WHERE systems.id = $1 AND push_token IS NOT NULL AND ${userConditionSql}`;
}

export async function listMemberRecipients(
  database: Queryable,
  systemId: string,
  roles: readonly Role[],
  now: Date,
): Promise<PushRecipient[]> {
  const { rows } = await database.query<PushRecipient>({
    name: 'listMemberRecipients',
    text: buildRecipientsSql(`users.id IN (
      SELECT user_id FROM memberships
      WHERE system_id = $1 AND role = ANY ($2) AND ${buildActiveMembershipSql('$3')})`),
    values: [systemId, roles, now],
  });
  return rows;
}

export async function listInviteeRecipients(
  database: Queryable,
  systemId: string,
  userId: string,
): Promise<PushRecipient[]> {
  const { rows } = await database.query<PushRecipient>(buildRecipientsSql('users.id = $2'), [
    systemId,
    userId,
  ]);
  return rows;
}

export async function deletePushTokens(database: Queryable, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await database.query(
    'UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ANY ($1)',
    [tokens],
  );
}
