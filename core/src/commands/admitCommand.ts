import type { CommandInput } from '../alarm/alarmInput';
import { raiseIncident } from '../alarm/incidents';
import type { Transition } from '../alarm/transition';
import { admitCameraBind, admitDeviceRemove, admitSensorLearn } from './deviceCommands';
import { admitArm, admitDisarm } from './modeCommands';
import { admitParameterSave } from './parameterCommands';
import { completeCommand } from './trackedCommands';

function raiseEmergency(transition: Transition, command: CommandInput): void {
  const trigger = {
    zone: null,
    deviceId: null,
    deviceName: null,
    room: null,
    triggeredAt: transition.now,
  };
  const incidentId = raiseIncident(transition, 'emergency', trigger, command.actor ?? undefined);
  completeCommand(transition, command, { incidentId });
}

/** Refuses the command, executes it at once, or sends it to the panel. */
export function admitCommand(transition: Transition, command: CommandInput): void {
  const { action, payload } = command.request;
  switch (action) {
    case 'arm':
    case 'bypass':
      return admitArm(transition, command, payload.mode);
    case 'disarm':
      return admitDisarm(transition, command);
    case 'emergency':
      return raiseEmergency(transition, command);
    case 'sensor_learn':
      return admitSensorLearn(transition, command, payload.kind);
    case 'camera_bind':
      return admitCameraBind(transition, command);
    case 'device_remove':
      return admitDeviceRemove(transition, command, payload.deviceId);
    case 'parameter_save':
      return admitParameterSave(transition, command, payload);
  }
}
