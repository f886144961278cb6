import {
  FROST_TEMPERATURE_C,
  LOW_BATTERY_PERCENT,
  type Device,
  type FaultKind,
  type ReadingMetric,
  type System,
} from '@vakta/core';
import type { Tone } from '../../theme';

const MIN_RELIABLE_SIGNAL_LEVEL = 2;

interface MetricDefinition {
  panelField: 'panelBattery' | 'signal' | 'temperatureC' | 'mainsPower';
  deviceField?: 'battery' | 'signal' | 'temperatureC';
  /** A lower value is a warning. */
  threshold: number;
  /** While its episode is open the warning stays, even above `threshold`. */
  fault?: FaultKind;
  warningTone: Extract<Tone, 'warning' | 'error'>;
}

export const METRIC_DEFINITIONS: Record<ReadingMetric, MetricDefinition> = {
  battery: {
    panelField: 'panelBattery',
    deviceField: 'battery',
    threshold: LOW_BATTERY_PERCENT,
    fault: 'low_battery',
    warningTone: 'error',
  },
  signal: {
    panelField: 'signal',
    deviceField: 'signal',
    threshold: MIN_RELIABLE_SIGNAL_LEVEL,
    warningTone: 'warning',
  },
  temperature: {
    panelField: 'temperatureC',
    deviceField: 'temperatureC',
    threshold: FROST_TEMPERATURE_C,
    fault: 'frost',
    warningTone: 'warning',
  },
  mains: { panelField: 'mainsPower', threshold: 1, fault: 'mains_loss', warningTone: 'warning' },
};

export interface Reading {
  metric: ReadingMetric;
  value: number | null;
  isWarning: boolean;
}

function createReading(
  metric: ReadingMetric,
  rawValue: number | boolean | null,
  faults: FaultKind[],
): Reading {
  if (rawValue === null) return { metric, value: null, isWarning: false };
  const { threshold, fault } = METRIC_DEFINITIONS[metric];
  const value = Number(rawValue);
  return { metric, value, isWarning: value < threshold || (!!fault && faults.includes(fault)) };
}

export function getPanelReading(system: System, metric: ReadingMetric): Reading {
  return createReading(metric, system[METRIC_DEFINITIONS[metric].panelField], system.faults);
}

export function getDeviceReading(device: Device, metric: ReadingMetric): Reading {
  const { deviceField } = METRIC_DEFINITIONS[metric];
  return createReading(metric, deviceField ? device[deviceField] : null, device.faults);
}

/** The devices that report `metric`, worst first. */
export function listDeviceReadings(devices: Device[], metric: ReadingMetric) {
  return devices
    .map((device) => ({ device, reading: getDeviceReading(device, metric) }))
    .filter(({ reading }) => reading.value !== null)
    .sort((left, right) => Number(left.reading.value) - Number(right.reading.value));
}
