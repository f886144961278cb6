import {
  getAlarmView,
  getInstallationView,
  hasPermission,
  localizeEvent,
  redactEvent,
  type AlarmState,
  type EventRecord,
  type Role,
  type System,
  type SystemStatus,
  type SystemSummary,
} from '@vakta/core';
import type { Queryable } from '../../db/pool';
import { buildActiveMembershipSql, type Requester } from '../accounts/access';
import { buildIsoTimeSql } from '../isoTime';
import { buildContactCountSql } from '../notifications/contacts';
import { buildOpenAlarmCountSql, buildRecentEventsSql } from '../notifications/events';
import {
  buildActiveIncidentsSql,
  buildUnacknowledgedIncidentsSql,
} from '../notifications/incidents';
import {
  DEVICES_COLUMN_SQL,
  READ_ONLY_STATE_COLUMNS_SQL,
  SYSTEM_TABLES_SQL,
  toAlarmState,
  type AlarmStateRow,
} from './alarmStates';
import { toDevice, type DeviceRow } from './devices';

type DerivedField = keyof ReturnType<typeof getAlarmView>;

interface SystemRow extends AlarmStateRow {
  details: Omit<System, keyof AlarmStateRow | DerivedField>;
}

const SYSTEM_COLUMNS_SQL = `${READ_ONLY_STATE_COLUMNS_SQL},
  json_build_object(
    'ownerId', owner_id, 'name', systems.name, 'siteType', site_type, 'timeZone', time_zone,
    'homeLat', home_lat, 'homeLng', home_lng, 'homeRadiusM', home_radius_m,
    'panelBattery', battery, 'signal', signal, 'temperatureC', temperature_c,
    'mainsPower', mains_power) AS details`;

function toSystem(row: SystemRow, state: AlarmState, role: Role, now: Date): System {
  return {
    id: row.id,
    language: row.language,
    panelSerial: hasPermission(role, 'viewPanelSerial') ? row.panelSerial : null,
    ...row.details,
    ...state.settings,
    ...getAlarmView(state, now.getTime()),
  };
}

export async function findSystem(
  database: Queryable,
  systemId: string,
  role: Role,
  now: Date,
): Promise<System | null> {
  const { rows } = await database.query<SystemRow>(
    `SELECT ${SYSTEM_COLUMNS_SQL} FROM ${SYSTEM_TABLES_SQL} WHERE systems.id = $1`,
    [systemId],
  );
  return rows[0] ? toSystem(rows[0], toAlarmState(rows[0], now), role, now) : null;
}

const LIST_SUMMARIES_SQL = `
  SELECT ${SYSTEM_COLUMNS_SQL}, role,
         ${buildIsoTimeSql('memberships.expires_at')} AS "accessExpiresAt",
         ${buildOpenAlarmCountSql('systems.id')} AS "openAlarmCount",
         ${buildActiveIncidentsSql('systems.id')} AS "activeIncidents"
  FROM ${SYSTEM_TABLES_SQL} JOIN memberships ON memberships.system_id = systems.id
  WHERE memberships.user_id = $1 AND ${buildActiveMembershipSql('$2')}
  ORDER BY systems.created_at, systems.id`;

export async function listSystemSummaries(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<SystemSummary[]> {
  const { rows } = await database.query<SystemRow & Omit<SystemSummary, keyof System>>({
    name: 'listSystemSummaries',
    text: LIST_SUMMARIES_SQL,
    values: [userId, now],
  });
  return rows.map((row) => ({
    ...toSystem(row, toAlarmState(row, now), row.role, now),
    role: row.role,
    accessExpiresAt: row.accessExpiresAt,
    openAlarmCount: row.openAlarmCount,
    activeIncidents: row.activeIncidents,
  }));
}

type StatusRow = SystemRow &
  Pick<SystemStatus, 'version' | 'activeIncidents' | 'unacknowledgedIncidents' | 'contactCount'> & {
    devices: DeviceRow[];
    recentEvents: EventRecord[];
  };

// One statement, so that every part of the status belongs to the same `version`.
const FIND_STATUS_SQL = `
  SELECT ${SYSTEM_COLUMNS_SQL}, ${DEVICES_COLUMN_SQL}, version,
         ${buildActiveIncidentsSql('$1')} AS "activeIncidents",
         ${buildUnacknowledgedIncidentsSql('$1')} AS "unacknowledgedIncidents",
         ${buildRecentEventsSql('$1')} AS "recentEvents",
         ${buildContactCountSql('$1')} AS "contactCount"
  FROM ${SYSTEM_TABLES_SQL} WHERE systems.id = $1`;

export async function findSystemStatus(
  database: Queryable,
  { systemId, role, membershipId, language }: Requester,
  now: Date,
): Promise<SystemStatus | null> {
  const { rows } = await database.query<StatusRow>({
    name: 'findSystemStatus',
    text: FIND_STATUS_SQL,
    values: [systemId],
  });
  const [row] = rows;
  if (!row) return null;
  const state = toAlarmState(row, now);
  return {
    version: row.version,
    serverTime: now.toISOString(),
    role,
    membershipId,
    system: toSystem(row, state, role, now),
    devices: row.devices.map((device) => toDevice(device, now)),
    activeIncidents: row.activeIncidents,
    unacknowledgedIncidents: row.unacknowledgedIncidents,
    recentEvents: row.recentEvents.map((event) =>
      localizeEvent(redactEvent(event, role), language, row.details.timeZone),
    ),
    contactCount: row.contactCount,
    ...getInstallationView(state),
  };
}

export async function findSystemVersion(
  database: Queryable,
  systemId: string,
): Promise<number | null> {
  const { rows } = await database.query<{ version: number }>({
    name: 'findSystemVersion',
    text: 'SELECT version FROM systems WHERE id = $1',
    values: [systemId],
  });
  return rows[0]?.version ?? null;
}
