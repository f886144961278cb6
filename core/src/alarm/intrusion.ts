import { getPendingCommands } from '../commands/trackedCommands';
import type { AlarmDevice, ZoneTrigger } from './alarmState';
import { isMonitoredInMode } from './armFaults';
import { createZoneTrigger, hasActiveIntrusion, raiseIncident } from './incidents';
import { MAX_TRACKED_ZONE_COUNT, removeItems, upsertZoneItem, type Transition } from './transition';

/** Notes that the panel's `alarm` event for `zone` will describe a trigger already handled. */
export function expectAlarmReport(transition: Transition, zone: string): void {
  const { expectedAlarmReports, settings } = transition.state;
  transition.updateState({
    expectedAlarmReports: upsertZoneItem(expectedAlarmReports, {
      zone,
      expiresAt: transition.getTimeAfter(settings.sirenSec),
    }),
  });
}

/** Raises the alarm for `triggers` and for those that were waiting for the entry deadline. */
export function raiseIntrusion(transition: Transition, triggers: ZoneTrigger[]): void {
  const delayedTriggers = transition.state.entryDelay?.triggers ?? [];
  transition.updateState({ entryDelay: null });
  for (const trigger of [...triggers, ...delayedTriggers]) {
    raiseIncident(transition, 'intrusion', trigger);
    expectAlarmReport(transition, trigger.zone);
  }
}

/** Handles the panel's own `alarm` event, so that both paths give one incident. */
export function handleAlarmReport(transition: Transition, zone: string): void {
  const isZoneReport = (report: { zone: string }) => report.zone === zone;
  if (!transition.state.expectedAlarmReports.some(isZoneReport)) {
    const delayedTrigger = transition.state.entryDelay?.triggers.find(isZoneReport);
    raiseIntrusion(transition, [delayedTrigger ?? createZoneTrigger(transition, zone)]);
  }
  transition.updateState({
    expectedAlarmReports: removeItems(transition.state.expectedAlarmReports, isZoneReport),
  });
}

/** Starts the entry delay, or adds `trigger` to it. A running deadline can only move earlier. */
function delayTrigger(transition: Transition, trigger: ZoneTrigger, deadline: string): void {
  const running = transition.state.entryDelay;
  if (!running) {
    const sensor = transition.findSensor(trigger.zone);
    const device = sensor ? { id: sensor.id, name: sensor.name } : null;
    transition.updateState({ entryDelay: { deadline, triggers: [trigger] } });
    transition.addEffect({ type: 'warn_entry_delay', device, deadline });
    return;
  }
  const isRecorded = running.triggers.some(({ zone }) => zone === trigger.zone);
  transition.updateState({
    entryDelay: {
      deadline: Date.parse(deadline) < Date.parse(running.deadline) ? deadline : running.deadline,
      triggers: isRecorded
        ? running.triggers
        : [...running.triggers, trigger].slice(0, MAX_TRACKED_ZONE_COUNT),
    },
  });
}

function handleMotion(transition: Transition, sensor: AlarmDevice, trigger: ZoneTrigger): void {
  const { state } = transition;
  if (!isMonitoredInMode(sensor, state.armMode)) return;
  if (sensor.params.followsEntryDelay) {
    if (state.entryDelay) return delayTrigger(transition, trigger, state.entryDelay.deadline);
    // The user who just requested disarm is still in front of this sensor until the ack arrives.
    if (getPendingCommands(state).some((command) => command.hasCancelledEntryDelay)) return;
  }
  raiseIntrusion(transition, [trigger]);
}

/** Whether the mode is armed, its exit delay is over, and `sensor` is not bypassed. */
export function isZoneArmed(transition: Transition, sensor: AlarmDevice | undefined): boolean {
  const { armMode, exitDeadline, exitEndedAt } = transition.state;
  const exitEndTime = exitDeadline ?? exitEndedAt;
  const isExiting = exitEndTime !== null && !transition.isDue(exitEndTime);
  return armMode !== 'disarmed' && !isExiting && !sensor?.bypassed;
}

/** Applies the arm mode and delays to an intrusion. An unknown zone counts as a door. */
export function handleIntrusion(transition: Transition, zone: string): void {
  const sensor = transition.findSensor(zone);
  const trigger = createZoneTrigger(transition, zone);
  if (sensor?.params.is24Hour) return raiseIntrusion(transition, [trigger]);
  if (!isZoneArmed(transition, sensor)) return;
  if (sensor?.kind === 'motion') return handleMotion(transition, sensor, trigger);

  const delaySec = sensor?.params.entryDelaySec ?? transition.state.settings.entryDelaySec;
  if (delaySec === 0 || hasActiveIntrusion(transition.state)) raiseIntrusion(transition, [trigger]);
  else delayTrigger(transition, trigger, transition.getTimeAfter(delaySec));
}

/** A door that is still open counts as opened now. */
export function endExitDelay(transition: Transition): void {
  transition.updateState({ exitDeadline: null, exitEndedAt: transition.state.exitDeadline });
  for (const { kind, open, zone, params } of transition.state.devices) {
    if (kind === 'door' && open && zone && !params.is24Hour) handleIntrusion(transition, zone);
  }
}
