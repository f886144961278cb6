import type { CommandInput } from '../alarm/alarmInput';
import type { IssuedCommand, TrackedCommand } from '../alarm/alarmState';
import { findArmFaults, isMonitoredInMode } from '../alarm/armFaults';
import { isIntrusionInProgress } from '../alarm/incidents';
import { raiseIntrusion } from '../alarm/intrusion';
import { applyArm, applyDisarm, type ModeChangeOrigin } from '../alarm/modeChanges';
import type { Transition } from '../alarm/transition';
import { VaktaError } from '../errors';
import type { ArmedMode, ArmMode } from '../schemas/systems';
import { assertPanelOnline, rejectField } from './preconditions';
import {
  completeCommand,
  failCommand,
  getPendingCommands,
  getTargetMode,
  sendCommand,
} from './trackedCommands';

function getBypassedDeviceIds({ request }: IssuedCommand): string[] {
  return request.action === 'bypass' ? request.payload.deviceIds : [];
}

function getBypassZone(transition: Transition, deviceId: string): string {
  const device = transition.findDevice(deviceId);
  if (device?.zone && isMonitoredInMode(device, 'away')) return device.zone;
  return rejectField(
    'payload.deviceIds',
    `name door or motion sensors of this system that are not 24-hour zones; received ${deviceId}`,
  );
}

function recordModeConfirmed(transition: Transition, { actor }: IssuedCommand, mode: ArmedMode) {
  transition.recordEvent({ code: 'mode_confirmed', params: { mode }, actor });
}

function completeWithoutChange(transition: Transition, command: IssuedCommand, mode: ArmedMode) {
  completeCommand(transition, command);
  recordModeConfirmed(transition, command, mode);
}

export function admitArm(transition: Transition, command: IssuedCommand, mode: ArmedMode): void {
  const { state } = transition;
  const bypassedIds = getBypassedDeviceIds(command);
  const zones = bypassedIds.map((deviceId) => getBypassZone(transition, deviceId));
  const pendingModes = getPendingCommands(state).flatMap(
    ({ request }) => getTargetMode(request) ?? [],
  );

  if (command.schedule) {
    // A schedule never lowers away to home, also while away awaits its ack.
    if (state.armMode === 'away') return completeWithoutChange(transition, command, 'away');
    if (mode === 'home' && pendingModes.includes('away')) {
      throw new VaktaError('conflict', 'a command to arm in mode away is pending');
    }
  }
  assertPanelOnline(transition);
  if (isIntrusionInProgress(state)) {
    throw new VaktaError('alarm_in_progress', 'an entry delay or intrusion incident is active');
  }
  if (mode === state.armMode && pendingModes.length === 0) {
    return completeWithoutChange(transition, command, mode);
  }
  const faults = findArmFaults(state.devices, mode);
  if (faults.some(({ deviceId }) => !bypassedIds.includes(deviceId))) {
    throw new VaktaError('arm_blocked', `sensor faults block mode ${mode}`, { faults });
  }
  sendCommand(
    transition,
    command,
    command.request.action === 'bypass'
      ? { action: 'bypass', payload: { mode, zones } }
      : { action: 'arm', payload: { mode } },
  );
}

export function admitDisarm(transition: Transition, input: CommandInput): void {
  assertPanelOnline(transition);
  for (const command of getPendingCommands(transition.state)) {
    const { action } = command.request;
    const isArming = action === 'arm' || action === 'bypass';
    if (isArming && input.undeliveredCommandIds?.includes(command.commandId)) {
      failCommand(transition, command, 'superseded');
    }
  }
  // The request came too late for a deadline whose timer has yet to run.
  if (transition.isDue(transition.state.entryDelay?.deadline)) raiseIntrusion(transition, []);
  const hasCancelledEntryDelay = transition.state.entryDelay !== null;
  transition.updateState({ entryDelay: null });
  sendCommand(transition, input, { action: 'disarm', payload: {} }, { hasCancelledEntryDelay });
}

/** Applies a mode command that the panel has executed. */
export function applyModeCommand(
  transition: Transition,
  command: TrackedCommand,
  mode: ArmMode,
): void {
  const origin: ModeChangeOrigin = {
    source: command.schedule ? 'schedule' : 'app',
    actor: command.actor,
  };
  if (mode === 'disarmed') return applyDisarm(transition, origin);
  if (mode === transition.state.armMode) return recordModeConfirmed(transition, command, mode);
  // Only an outage leaves a command pending past its deadline, while the panel's exit delay runs.
  const overdueSec =
    command.status === 'pending' ? (transition.nowMs - Date.parse(command.deadline)) / 1000 : 0;
  applyArm(transition, mode, origin, {
    hasExitDelay: overdueSec < transition.state.settings.exitDelaySec,
    bypassedDeviceIds: getBypassedDeviceIds(command),
  });
}
