import type { ArmFault } from '../schemas/devices';
import type { ArmedMode, ArmMode } from '../schemas/systems';
import type { AlarmDevice } from './alarmState';

type DeviceSettings = Pick<AlarmDevice, 'kind' | 'params'>;

/** Smoke, water, panic and 24-hour zones alarm in every mode and cannot be bypassed. */
export function isAlwaysActive({ kind, params }: DeviceSettings): boolean {
  return kind === 'smoke' || kind === 'water' || kind === 'panic' || params.is24Hour === true;
}

/** Whether `mode` turns on monitoring of the device. False for one that is always active. */
export function isMonitoredInMode(device: DeviceSettings, mode: ArmMode): boolean {
  if (mode === 'disarmed' || isAlwaysActive(device)) return false;
  if (device.kind === 'motion') return mode === 'away' || device.params.activeInHomeMode === true;
  return device.kind === 'door';
}

/** Whether the sensor test lists the device on its checklist. */
export function isWalkTestSensor(device: DeviceSettings): boolean {
  return isMonitoredInMode(device, 'away');
}

function findDeviceFault({ id, kind, online, open, faults }: AlarmDevice): ArmFault[] {
  if (!online) return [{ deviceId: id, reason: 'offline' }];
  if (faults.includes('tamper')) return [{ deviceId: id, reason: 'tampered' }];
  // Whoever arms the system sets off its motion sensors.
  return open && kind !== 'motion' ? [{ deviceId: id, reason: 'open' }] : [];
}

/** The faults that block arming in `mode`, at most one per device. */
export function findArmFaults(devices: AlarmDevice[], mode: ArmedMode): ArmFault[] {
  return devices.filter((device) => isMonitoredInMode(device, mode)).flatMap(findDeviceFault);
}

/** The faults of always-active devices, which never block arming. */
export function findArmWarnings(devices: AlarmDevice[]): ArmFault[] {
  return devices.filter(isAlwaysActive).flatMap(findDeviceFault);
}
