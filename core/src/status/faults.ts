import type { Transition } from '../alarm/transition';
import {
  FROST_CLEAR_TEMPERATURE_C,
  FROST_TEMPERATURE_C,
  LOW_BATTERY_CLEAR_PERCENT,
  LOW_BATTERY_PERCENT,
} from '../limits';
import type { FaultKind } from '../schemas/devices';
import type { PanelStatusBody } from '../schemas/panelProtocol';

/** A fault starts below `startValue` and clears at `clearValue`; in between it stays as it is. */
const THRESHOLDS = [
  {
    fault: 'low_battery',
    reading: 'battery',
    startValue: LOW_BATTERY_PERCENT,
    clearValue: LOW_BATTERY_CLEAR_PERCENT,
  },
  {
    fault: 'frost',
    reading: 'tempC',
    startValue: FROST_TEMPERATURE_C,
    clearValue: FROST_CLEAR_TEMPERATURE_C,
  },
] as const;

/** Opens or closes a fault episode of a device or, for null, the panel. Returns true on change. */
export function storeFault(
  transition: Transition,
  deviceId: string | null,
  fault: FaultKind,
  isActive: boolean,
): boolean {
  const owner = deviceId ? transition.getDevice(deviceId) : transition.state;
  if (owner.faults.includes(fault) === isActive) return false;
  const faults = isActive
    ? [...owner.faults, fault]
    : owner.faults.filter((item) => item !== fault);
  if (!deviceId) transition.updateState({ faults });
  else transition.updateDevice(deviceId, { faults, online: !faults.includes('device_missing') });
  return true;
}

/** Like `storeFault`, and records the episode's start or end as an event. */
export function setFault(
  transition: Transition,
  deviceId: string | null,
  fault: FaultKind,
  isActive: boolean,
  value: number | null = null,
): void {
  if (!storeFault(transition, deviceId, fault, isActive)) return;
  transition.recordEvent({
    code: isActive ? 'fault_started' : 'fault_cleared',
    params: { fault, value },
    device: deviceId ? transition.getDevice(deviceId) : null,
  });
}

/** A missing reading neither starts nor clears a fault. */
export function updateReadingFaults(
  transition: Transition,
  deviceId: string | null,
  readings: Pick<PanelStatusBody, 'battery' | 'tempC' | 'mains'>,
): void {
  for (const { fault, reading, startValue, clearValue } of THRESHOLDS) {
    const value = readings[reading];
    if (typeof value !== 'number' || (value >= startValue && value < clearValue)) continue;
    setFault(transition, deviceId, fault, value < startValue, value);
  }
  if (typeof readings.mains === 'boolean') {
    setFault(transition, deviceId, 'mains_loss', !readings.mains);
  }
}
