import { hasPermission } from '@vakta/core';
import type { AppRuntime } from '../../appRuntime';
import type { GeofenceReport } from '../../platform/location/locationService';
import { listAccessBlockers, selectLastKnownSystem } from '../../store/reminderSelectors';
import type { RootState } from '../../store/rootReducer';
import { reminderUpdated } from '../../store/slices/remindersSlice';
import { selectServerTimeOffsetMs } from '../../store/slices/systemsSlice';
import { fetchSystemStatus } from '../../store/systemThunks';
import { readPhoneAccess } from './phoneAccess';

const MIN_REMINDER_INTERVAL_MS = 10 * 60_000;
/** iOS gives a geofence event about 10 s of background time. */
const STATUS_TIMEOUT_MS = 6000;

const RULE_BY_STATE = {
  outside: { direction: 'leave', armMode: 'disarmed', action: 'arm' },
  inside: { direction: 'return', armMode: 'away', action: 'disarm' },
} as const;

export function getNotificationId(systemId: string): string {
  return `reminder:${systemId}`;
}

function getServerTimeMs(state: RootState): number {
  return Date.now() + selectServerTimeOffsetMs(state);
}

function isReminderDue(state: RootState, systemId: string, report: GeofenceReport): boolean {
  const { reminders } = state;
  const reminder = reminders.bySystemId[systemId]?.[RULE_BY_STATE[report.state].direction];
  if (!reminder?.isEnabled || reminders.regions[report.regionId]?.state !== report.state) {
    return false;
  }
  // The absolute value keeps a clock that was set back from suppressing reminders.
  return (
    Math.abs(getServerTimeMs(state) - (reminder.presentedAtMs ?? 0)) >= MIN_REMINDER_INTERVAL_MS
  );
}

/** Presents the reminder, if any, for a phone that has just entered or left the system's region. */
export async function handleTransition(
  { store, services, i18n }: AppRuntime,
  systemId: string,
  report: GeofenceReport,
): Promise<void> {
  if (!isReminderDue(store.getState(), systemId, report)) return;
  if (listAccessBlockers(await readPhoneAccess(services)).length > 0) return;

  const { data: status } = await store.dispatch(
    fetchSystemStatus(systemId, { timeoutMs: STATUS_TIMEOUT_MS }),
  );
  const system = status
    ? { ...status.system, role: status.role }
    : selectLastKnownSystem(store.getState(), systemId);
  const { direction, armMode, action } = RULE_BY_STATE[report.state];
  if (system?.armMode !== armMode || !hasPermission(system.role, action)) return;
  // Another transition or a sign-out may have happened during the request.
  if (!isReminderDue(store.getState(), systemId, report)) return;

  store.dispatch(
    reminderUpdated({ systemId, direction, presentedAtMs: getServerTimeMs(store.getState()) }),
  );
  await services.push.presentNotification({
    id: getNotificationId(systemId),
    title: i18n.t(`reminders.${direction}.notificationTitle`, { name: system.name }),
    body: i18n.t(`reminders.${direction}.${status ? 'body' : 'lastKnownBody'}`),
    actionLabel: i18n.t(`reminders.${direction}.action`),
    data: { type: 'reminder', systemId, action },
  });
}
