import type { ArmState, System, SystemStatus } from '../schemas/systems';
import { isOnline } from '../status/availability';
import type { AlarmState } from './alarmState';

export function deriveArmState(
  { armMode, exitDeadline }: Pick<System, 'armMode' | 'exitDeadline'>,
  hasActiveIncident: boolean,
  nowMs: number,
): ArmState {
  if (hasActiveIncident) return 'alarm';
  return exitDeadline !== null && nowMs < Date.parse(exitDeadline) ? 'arming' : armMode;
}

/** The fields of a `System` that come from its alarm state. */
export function getAlarmView(state: AlarmState, nowMs: number) {
  const { lastModeChange: change, entryDelay } = state;
  const trigger = entryDelay?.triggers[0];
  return {
    armState: deriveArmState(state, state.incidents.length > 0, nowMs),
    armMode: state.armMode,
    lastModeChange: change && {
      changedAt: change.changedAt,
      source: change.source,
      actorName: change.actorName,
    },
    exitDeadline: state.exitDeadline,
    entryDeadline: entryDelay?.deadline ?? null,
    entryTrigger: trigger
      ? { triggeredAt: trigger.triggeredAt, deviceName: trigger.deviceName }
      : null,
    online: isOnline(state.lastSeen, nowMs),
    lastSeen: state.lastSeen,
    faults: state.faults,
  } satisfies Partial<System>;
}

function omitActor<Value extends { actor: unknown }>({ actor, ...fields }: Value) {
  return fields;
}

export function getInstallationView({
  learnMode,
  sensorTest,
}: AlarmState): Pick<SystemStatus, 'learnMode' | 'sensorTest'> {
  return {
    learnMode: learnMode && omitActor(learnMode),
    sensorTest: sensorTest && omitActor(sensorTest),
  };
}
