import { getDefaultDeviceName } from '../../i18n';
import { LEARN_TIMEOUT_SEC, MAX_DEVICE_COUNT } from '../../limits';
import { DEFAULT_DEVICE_PARAMS, type SensorKind } from '../../schemas/devices';
import type { IncidentKind } from '../../schemas/incidents';
import type { PanelEventBody } from '../../schemas/panelProtocol';
import type { AlarmDevice, IssuedCommand } from '../alarmState';
import type { Transition } from '../transition';

type DeviceIdentity = Pick<AlarmDevice, 'id' | 'kind' | 'zone' | 'name' | 'addedAt'>;

/** Completes `fields` with the values of a device that has just joined. */
export function createAlarmDevice(fields: DeviceIdentity & Partial<AlarmDevice>): AlarmDevice {
  return {
    room: '',
    battery: null,
    signal: null,
    temperatureC: null,
    online: true,
    lastSeen: fields.addedAt,
    open: false,
    bypassed: false,
    faults: [],
    ...fields,
    params: { ...DEFAULT_DEVICE_PARAMS[fields.kind], ...fields.params },
  };
}

export function startLearnMode(
  transition: Transition,
  { commandId, actor }: IssuedCommand,
  kind: SensorKind,
): void {
  transition.recordEvent({ code: 'learn_started', params: { kind }, actor });
  if (transition.state.armMode !== 'disarmed') return;
  const deadline = transition.getTimeAfter(LEARN_TIMEOUT_SEC);
  transition.updateState({ learnMode: { commandId, kind, deadline, actor } });
}

function getRunningLearnMode(transition: Transition) {
  const { learnMode } = transition.state;
  return transition.isDue(learnMode?.deadline) ? null : learnMode;
}

/** Whether the trigger comes from the unpaired detector that learn mode is waiting for. */
export function isPairingTrigger(
  transition: Transition,
  zone: string,
  kind: IncidentKind,
): boolean {
  return getRunningLearnMode(transition)?.kind === kind && !transition.findSensor(zone);
}

export function pairSensor(transition: Transition, body: PanelEventBody): void {
  const { devices, language, baselineZones } = transition.state;
  const learnMode = getRunningLearnMode(transition);
  // The configuration tells the panel whether to keep the sensor.
  transition.shouldSendConfig = true;
  if (!learnMode || transition.findSensor(body.zone) || devices.length >= MAX_DEVICE_COUNT) return;

  const kind = body.kind ?? learnMode.kind;
  const existingNames = devices.map(({ name }) => name);
  const device = createAlarmDevice({
    id: transition.generateId(),
    kind,
    zone: body.zone,
    name: getDefaultDeviceName(kind, existingNames, language),
    addedAt: transition.now,
  });
  transition.updateState({
    devices: [...devices, device],
    learnMode: null,
    baselineZones: [...new Set([...baselineZones, body.zone])],
  });
  transition.addEffect({ type: 'add_device', device, commandId: learnMode.commandId });
  transition.recordEvent({
    code: 'device_added',
    params: { kind },
    actor: learnMode.actor,
    device,
  });
}
