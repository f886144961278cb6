import type { IssuedCommand } from '../alarm/alarmState';
import { unsilenceZone } from '../alarm/incidents';
import { removeItems, type Transition } from '../alarm/transition';
import { VaktaError } from '../errors';
import type { SensorKind } from '../schemas/devices';
import { assertDeviceCapacity, assertDisarmed, assertPanelOnline } from './preconditions';
import { completeCommand, getPendingCommands, sendCommand } from './trackedCommands';

/** The member who started learn mode may restart it, for instance with another kind. */
export function admitSensorLearn(
  transition: Transition,
  command: IssuedCommand,
  kind: SensorKind,
): void {
  assertPanelOnline(transition);
  assertDisarmed(transition);
  assertDeviceCapacity(transition);
  const { state } = transition;
  const isUsedByAnotherMember = [
    state.learnMode,
    ...getPendingCommands(state).filter(({ request }) => request.action === 'sensor_learn'),
  ].some(
    (item) =>
      item && !transition.isDue(item.deadline) && item.actor?.userId !== command.actor?.userId,
  );
  if (isUsedByAnotherMember) {
    throw new VaktaError('learn_in_progress', 'another member has started learn mode');
  }
  sendCommand(transition, command, { action: 'sensor_learn', payload: { kind } });
}

export function admitCameraBind(transition: Transition, command: IssuedCommand): void {
  assertDeviceCapacity(transition);
  completeCommand(transition, command);
  transition.recordEvent({ code: 'camera_bind_started', params: {}, actor: command.actor });
}

export function removeDevice(
  transition: Transition,
  { actor }: IssuedCommand,
  deviceId: string,
): void {
  const device = transition.findDevice(deviceId);
  if (!device) return;
  // The panel may give the zone to the next sensor that pairs.
  if (device.zone) unsilenceZone(transition, device.zone);
  transition.updateState({
    devices: removeItems(transition.state.devices, ({ id }) => id === deviceId),
  });
  transition.addEffect({ type: 'remove_device', device });
  transition.recordEvent({ code: 'device_removed', params: { kind: device.kind }, actor, device });
}

export function admitDeviceRemove(
  transition: Transition,
  command: IssuedCommand,
  deviceId: string,
): void {
  const { zone, kind } = transition.getDevice(deviceId);
  // A camera does not go through the panel.
  if (zone === null) {
    completeCommand(transition, command);
    return removeDevice(transition, command, deviceId);
  }
  assertPanelOnline(transition);
  // A lost remote can disarm the system, so it must be removable while armed.
  if (kind !== 'remote') assertDisarmed(transition);
  sendCommand(transition, command, { action: 'device_remove', payload: { zone } });
}
