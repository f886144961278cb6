import type { Actor } from '../schemas/events';
import type { ArmedMode, ArmMode, ModeChangeSource } from '../schemas/systems';
import { isAlwaysActive, isMonitoredInMode } from './armFaults';
import { isIntrusionInProgress, resolveIncidents } from './incidents';
import { finishSensorTest } from './installation/sensorTest';
import type { Transition } from './transition';

export interface ModeChangeOrigin {
  source: ModeChangeSource;
  actor: Actor | null;
}

function setMode(
  transition: Transition,
  armMode: ArmMode,
  { source, actor }: ModeChangeOrigin,
  bypassedDeviceIds: string[],
): void {
  const { state } = transition;
  if (source === 'remote' || source === 'panel') {
    transition.updateState({
      commands: state.commands.map((command) => ({ ...command, isSuperseded: true })),
    });
  }
  if (armMode === state.armMode) return;

  transition.updateState({
    armMode,
    exitDeadline: null,
    lastModeChange: {
      changedAt: transition.now,
      source,
      actorName: actor?.name ?? null,
      actorUserId: actor?.userId ?? null,
    },
  });
  for (const device of state.devices) {
    const bypassed = bypassedDeviceIds.includes(device.id) && !isAlwaysActive(device);
    if (bypassed === device.bypassed) continue;
    transition.updateDevice(device.id, { bypassed });
    transition.shouldSendConfig = true;
  }
}

/** Records that the panel armed. The caller has checked that `mode` is not the current mode. */
export function applyArm(
  transition: Transition,
  mode: ArmedMode,
  origin: ModeChangeOrigin,
  options: { hasExitDelay: boolean; bypassedDeviceIds?: string[] },
): void {
  finishSensorTest(transition);
  setMode(transition, mode, origin, options.bypassedDeviceIds ?? []);

  const { state } = transition;
  const { exitDelaySec } = state.settings;
  const hasExitDelay =
    options.hasExitDelay && mode === 'away' && exitDelaySec > 0 && !isIntrusionInProgress(state);
  transition.updateState({
    exitDeadline: hasExitDelay ? transition.getTimeAfter(exitDelaySec) : null,
    learnMode: null,
    // Messages arrive in order, so every report of the previous arm cycle is in.
    expectedAlarmReports: [],
    baselineZones: [],
  });
  const bypassedDeviceNames = state.devices.filter((item) => item.bypassed).map(({ name }) => name);
  transition.recordEvent({
    code: 'armed',
    params: { mode, source: origin.source, bypassedDeviceNames },
    actor: origin.actor,
  });
}

/** Disarms without ending the entry delay or an incident. */
export function recordDisarm(transition: Transition, origin: ModeChangeOrigin): void {
  const { armMode, devices, hasRestoreReports } = transition.state;
  if (!hasRestoreReports) {
    // Otherwise the door that the user came in by would block the next arming.
    for (const device of devices) {
      if (device.bypassed || !isMonitoredInMode(device, armMode)) continue;
      transition.updateDevice(device.id, { open: false });
    }
  }
  setMode(transition, 'disarmed', origin, []);
  transition.recordEvent({
    code: 'disarmed',
    params: { source: origin.source },
    actor: origin.actor,
  });
}

/** Records that the panel disarmed. */
export function applyDisarm(transition: Transition, origin: ModeChangeOrigin): void {
  recordDisarm(transition, origin);
  // A status proves no authority: an intruder may have power-cycled the panel.
  if (origin.source === 'panel') return;
  transition.updateState({ entryDelay: null });
  resolveIncidents(transition, ({ kind }) => kind === 'intrusion', origin.actor);
}
