import type { IncidentKind } from '../../schemas/incidents';
import { setFault, storeFault } from '../../status/faults';
import { createZoneTrigger, isZoneSilenced, raiseIncident } from '../incidents';
import { isPairingTrigger } from '../installation/learnMode';
import { consumeTestTrigger } from '../installation/sensorTest';
import { expectAlarmReport, handleIntrusion, isZoneArmed, raiseIntrusion } from '../intrusion';
import type { Transition } from '../transition';
import { stopSiren } from './siren';
import { scheduleAssumedRestore } from './zoneRestores';

export type TriggerKind = Exclude<IncidentKind, 'emergency'>;

export function markSensorSeen(transition: Transition, zone: string): void {
  const sensor = transition.findSensor(zone);
  if (!sensor) return;
  transition.updateDevice(sensor.id, { lastSeen: transition.now });
  setFault(transition, sensor.id, 'device_missing', false);
}

export function handleTrigger(
  transition: Transition,
  zone: string,
  kind: TriggerKind,
  isReplayed: boolean,
): void {
  const sensor = transition.findSensor(zone);
  // A remote's panic key has no state to restore.
  if (sensor && sensor.kind !== 'remote') {
    transition.updateDevice(sensor.id, { open: true });
    scheduleAssumedRestore(transition, zone);
  }
  if (!isReplayed && isPairingTrigger(transition, zone, kind)) return;
  if (!isReplayed && sensor && consumeTestTrigger(transition, sensor)) {
    // The panel knows nothing of the test, and has raised its own alarm.
    if (kind === 'intrusion') expectAlarmReport(transition, zone);
    return stopSiren(transition);
  }

  if (kind === 'intrusion') {
    // If a replayed intrusion led to an alarm, the panel's `alarm` event follows it.
    if (!isReplayed) handleIntrusion(transition, zone);
  } else if (!isZoneSilenced(transition, zone, kind)) {
    raiseIncident(transition, kind, createZoneTrigger(transition, zone));
  }
}

/** Tamper on a zone without a device counts as tamper with the panel. */
export function handleTamper(transition: Transition, zone: string): void {
  const sensor = transition.findSensor(zone);
  const deviceId = sensor?.id ?? null;
  scheduleAssumedRestore(transition, zone);
  if (!isZoneArmed(transition, sensor)) return setFault(transition, deviceId, 'tamper', true);
  // The alarm is this episode's one report.
  storeFault(transition, deviceId, 'tamper', true);
  raiseIntrusion(transition, [createZoneTrigger(transition, zone)]);
}
