import type { IssuedCommand } from '../alarm/alarmState';
import type { Transition } from '../alarm/transition';
import type { CommandPayloads } from '../schemas/commands';
import { DEFAULT_DEVICE_PARAMS } from '../schemas/devices';
import { listSettingChanges } from '../settingChanges';
import { setFault } from '../status/faults';
import { assertDisarmed, assertPanelOnline, rejectField } from './preconditions';
import { sendCommand } from './trackedCommands';

type ParameterPayload = CommandPayloads['parameter_save'];

function toPanelPayload(transition: Transition, payload: ParameterPayload) {
  if (payload.deviceId === undefined) return { params: payload.params };
  const { zone, kind } = transition.getDevice(payload.deviceId);
  const unsupportedKey = Object.keys(payload.params).find(
    (key) => !(key in DEFAULT_DEVICE_PARAMS[kind]),
  );
  if (zone === null) rejectField('payload.deviceId', 'name a sensor; received a camera');
  if (unsupportedKey) {
    rejectField(`payload.params.${unsupportedKey}`, `be omitted for a device of kind ${kind}`);
  }
  return { zone, params: payload.params };
}

export function admitParameterSave(
  transition: Transition,
  command: IssuedCommand,
  payload: ParameterPayload,
): void {
  const panelPayload = toPanelPayload(transition, payload);
  assertPanelOnline(transition);
  assertDisarmed(transition);
  sendCommand(transition, command, { action: 'parameter_save', payload: panelPayload });
}

export function storeParameters(
  transition: Transition,
  { actor }: IssuedCommand,
  payload: ParameterPayload,
): void {
  if (payload.deviceId === undefined) {
    const { settings } = transition.state;
    const changes = listSettingChanges(settings, payload.params);
    transition.updateState({ settings: { ...settings, ...payload.params } });
    return transition.recordEvent({ code: 'settings_changed', params: { changes }, actor });
  }

  const device = transition.findDevice(payload.deviceId);
  if (!device) return;
  const changes = listSettingChanges(device.params, payload.params);
  const params = { ...device.params, ...payload.params };
  transition.updateDevice(device.id, { params, bypassed: device.bypassed && !params.is24Hour });
  transition.recordEvent({ code: 'settings_changed', params: { changes }, actor, device });
  if (!params.supervised) setFault(transition, device.id, 'device_missing', false);
}
