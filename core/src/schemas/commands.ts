import type { DeviceParams, SensorKind } from './devices';
import type { ArmedMode, PanelSettings } from './systems';

export interface CommandPayloads {
  arm: { mode: ArmedMode };
  bypass: { mode: ArmedMode; deviceIds: string[] };
  disarm: Record<string, never>;
  emergency: Record<string, never>;
  sensor_learn: { kind: SensorKind };
  camera_bind: { name: string; room: string };
  parameter_save:
    | { deviceId: string; params: DeviceParams }
    | { deviceId?: undefined; params: Partial<PanelSettings> };
  /** Issued by `DELETE /systems/:systemId/devices/:deviceId`. */
  device_remove: { deviceId: string };
}

export type CommandAction = keyof CommandPayloads;

export type CommandRequest = {
  [Action in CommandAction]: { action: Action; payload: CommandPayloads[Action] };
}[CommandAction];

export type CommandStatus = 'pending' | 'done' | 'failed' | 'timeout';

export type Command = CommandRequest & {
  id: string;
  systemId: string;
  /** Null for a schedule's command, and after the user's account is deleted. */
  issuedBy: string | null;
  status: CommandStatus;
  createdAt: string;
  completedAt: string | null;
  /** Set when `status` is `failed`. */
  failureReason?: string;
  /** `emergency`: the incident that the command opened or joined. */
  incidentId?: string;
  /** `sensor_learn` and `camera_bind`: the device, once it has joined. */
  deviceId?: string;
  /** `camera_bind`: present only in the response that creates the command. */
  bindToken?: string;
};
