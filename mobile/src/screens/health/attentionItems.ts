import { READING_METRICS, type Device, type FaultKind, type System } from '@vakta/core';
import { getDeviceReading, getPanelReading, METRIC_DEFINITIONS, type Reading } from './metrics';

/** Most urgent first. An offline panel is absent because it has its own banner. */
const PROBLEMS = [
  'smoke',
  'water',
  'tamper',
  'mains_loss',
  'frost',
  'device_missing',
  'low_battery',
  'weak_signal',
] as const satisfies (FaultKind | Device['kind'] | 'weak_signal')[];

export interface AttentionItem {
  problem: (typeof PROBLEMS)[number];
  /** Null for the panel. */
  device: Device | null;
  reading?: Reading;
}

export function listAttentionItems(system: System, devices: Device[]): AttentionItem[] {
  return PROBLEMS.flatMap((problem): AttentionItem[] => {
    // A detector can still be triggered after a member has ended its alarm.
    if (problem === 'smoke' || problem === 'water') {
      return devices
        .filter(({ kind, open }) => kind === problem && open)
        .map((device) => ({ problem, device }));
    }
    const metric =
      problem === 'weak_signal'
        ? 'signal'
        : READING_METRICS.find((name) => METRIC_DEFINITIONS[name].fault === problem);
    return [null, ...devices].flatMap((device) => {
      const reading =
        metric && (device ? getDeviceReading(device, metric) : getPanelReading(system, metric));
      // Supervision reports a sensor whose signal is too weak, so only the panel's is listed.
      const hasProblem =
        problem === 'weak_signal'
          ? !device && reading?.isWarning
          : (device ?? system).faults.includes(problem);
      return hasProblem ? [{ problem, device, reading }] : [];
    });
  });
}
