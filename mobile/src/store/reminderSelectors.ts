import { hasPermission, type Role, type System } from '@vakta/core';
import { hasLocationPermission, type GeofenceRegion } from '../platform/location/locationService';
import type { RootState } from './rootReducer';
import type { PhoneAccess } from './slices/remindersSlice';

/** The limit of iOS; Android's is higher. */
export const MAX_REGION_COUNT = 20;

type AccessBlocker = 'locationServices' | 'alwaysPermission' | 'preciseLocation' | 'notifications';
export type ReminderBlocker = AccessBlocker | 'homeLocation' | 'regionLimit' | 'registration';

export function listAccessBlockers(access: PhoneAccess): AccessBlocker[] {
  const blockers: AccessBlocker[] = [];
  if (!access.areServicesEnabled) blockers.push('locationServices');
  if (access.permission !== 'always') blockers.push('alwaysPermission');
  if (hasLocationPermission(access) && !access.isPrecise) blockers.push('preciseLocation');
  if (access.notificationPermission !== 'granted') blockers.push('notifications');
  return blockers;
}

/** The system from its cached status or the cached list, whichever is newer. */
export function selectLastKnownSystem(
  { systems: { list, statuses } }: RootState,
  systemId: string,
): (System & { role: Role }) | undefined {
  const summary = list?.items.find(({ id }) => id === systemId);
  const entry = statuses[systemId];
  if (!entry || (list && summary && list.updatedAtMs > entry.updatedAtMs)) return summary;
  return { ...entry.status.system, role: entry.status.role };
}

function selectRequestedRegions(state: RootState): (GeofenceRegion & { systemId: string })[] {
  return Object.entries(state.reminders.bySystemId).flatMap(([systemId, reminders]) => {
    const system = selectLastKnownSystem(state, systemId);
    const isEnabled = reminders.leave.isEnabled || reminders.return.isEnabled;
    if (!isEnabled || !system || !hasPermission(system.role, 'arm')) return [];
    const { homeLat: lat, homeLng: lng, homeRadiusM: radiusM } = system;
    if (lat === null || lng === null) return [];
    // The id includes the geometry, so a moved or resized region starts from a new baseline.
    return [{ id: [systemId, lat, lng, radiusM].join(':'), systemId, lat, lng, radiusM }];
  });
}

/** The regions that the phone should monitor now. */
export function selectGeofenceRegions(state: RootState) {
  const { access } = state.reminders;
  if (!access || listAccessBlockers(access).length > 0) return [];
  return selectRequestedRegions(state).slice(0, MAX_REGION_COUNT);
}

/** Every reason why the system's reminders cannot work, whether or not they are enabled. */
export function selectReminderBlockers(state: RootState, systemId: string): ReminderBlocker[] {
  const { access, hasRegistrationFailed } = state.reminders;
  const system = selectLastKnownSystem(state, systemId);
  const regionIndex = selectRequestedRegions(state).findIndex(
    (region) => region.systemId === systemId,
  );
  const blockers: ReminderBlocker[] = access ? listAccessBlockers(access) : [];
  if (system?.homeLat === null || system?.homeLng === null) blockers.unshift('homeLocation');
  if (regionIndex >= MAX_REGION_COUNT) blockers.push('regionLimit');
  if (hasRegistrationFailed && blockers.length === 0) blockers.push('registration');
  return blockers;
}
