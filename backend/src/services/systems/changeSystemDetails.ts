import {
  listSettingChanges,
  type EventDraft,
  type System,
  type UpdateSystemRequest,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { updateSystem } from '../../models/systems/systems';
import { recordEvents } from '../events/recordEvents';
import { runAsMember } from '../members/runAsMember';
import { applyTimeZoneToSchedules } from '../schedules/scheduleRecords';
import { getSystem } from './getSystem';

// Coordinates are absent because history outlives the system.
const LOGGED_FIELDS = ['name', 'siteType', 'timeZone', 'language', 'homeRadiusM'] as const;

/** Changes the settings that do not live on the panel. */
export function changeSystemDetails(
  context: ServerContext,
  requester: Requester,
  input: UpdateSystemRequest,
): Promise<System> {
  return runAsMember(context, requester, 'manageSettings', async ({ transaction, actor, now }) => {
    const previous = await getSystem(transaction, requester, now);
    await updateSystem(transaction, previous.id, input);
    const system = await getSystem(transaction, requester, now);
    if (system.timeZone !== previous.timeZone) {
      await applyTimeZoneToSchedules(transaction, system.id, now);
    }

    const changes = listSettingChanges(previous, system, LOGGED_FIELDS);
    const events: EventDraft[] = [];
    if (changes.length > 0) events.push({ code: 'settings_changed', params: { changes }, actor });
    if (system.homeLat !== previous.homeLat || system.homeLng !== previous.homeLng) {
      events.push({ code: 'home_location_changed', params: {}, actor });
    }
    await recordEvents(transaction, system.id, events, now);
    return system;
  });
}
