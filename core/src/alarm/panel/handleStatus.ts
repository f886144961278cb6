import { handleAck } from '../../commands/handleAck';
import { getPendingCommands, getTargetMode } from '../../commands/trackedCommands';
import { DEVICE_MISSING_TIMEOUT_SEC } from '../../limits';
import type { DeviceKind } from '../../schemas/devices';
import type { PanelStatusBody, ZoneReport } from '../../schemas/panelProtocol';
import type { ArmMode } from '../../schemas/systems';
import { markPanelOnline } from '../../status/availability';
import { setFault, updateReadingFaults } from '../../status/faults';
import type { AlarmDevice, AlarmState } from '../alarmState';
import { applyArm, applyDisarm } from '../modeChanges';
import { removeItems, Transition } from '../transition';
import { retrySirenStop } from './siren';
import { closeZone, confirmRestoreReports } from './zoneRestores';
import { handleTrigger, type TriggerKind } from './zoneTriggers';

/** The event code with which each kind of sensor triggers. */
export const TRIGGER_BY_DEVICE_KIND: Partial<Record<DeviceKind, TriggerKind>> = {
  door: 'intrusion',
  motion: 'intrusion',
  smoke: 'smoke',
  water: 'water',
  panic: 'panic',
};

function updateMode(transition: Transition, mode: ArmMode): void {
  if (mode === transition.state.armMode) return;
  const command = getPendingCommands(transition.state).find(
    ({ request }) => getTargetMode(request) === mode,
  );
  const origin = { source: 'panel', actor: null } as const;
  if (command) handleAck(transition, { commandId: command.commandId, ok: true });
  else if (mode === 'disarmed') applyDisarm(transition, origin);
  else applyArm(transition, mode, origin, { hasExitDelay: false });
}

/** A zone that opened without an event triggers here; one in an unchanged state does not. */
function updateOpenState(transition: Transition, sensor: AlarmDevice, report: ZoneReport): void {
  const { zone, open } = report;
  const kind = TRIGGER_BY_DEVICE_KIND[sensor.kind];
  if (open === undefined || !kind) return;
  confirmRestoreReports(transition);
  const { baselineZones } = transition.state;
  transition.updateState({ baselineZones: removeItems(baselineZones, (item) => item === zone) });

  if (open === sensor.open) return;
  if (!open) closeZone(transition, zone);
  else if (baselineZones.includes(zone)) transition.updateDevice(sensor.id, { open });
  else handleTrigger(transition, zone, kind, false);
}

function updateSupervision(transition: Transition, sensor: AlarmDevice, report?: ZoneReport): void {
  const ageSec = report
    ? (report.lastSeenAgeSec ?? 0)
    : (transition.nowMs - Date.parse(sensor.lastSeen ?? sensor.addedAt)) / 1000;
  const isMissing = sensor.params.supervised === true && ageSec >= DEVICE_MISSING_TIMEOUT_SEC;
  // Only the panel's report shows that a missing sensor is back.
  if (report || isMissing) setFault(transition, sensor.id, 'device_missing', isMissing);
}

function updateZones(transition: Transition, reports: ZoneReport[]): void {
  const reportByZone = new Map(reports.map((report) => [report.zone, report]));
  for (const sensor of transition.state.devices) {
    if (sensor.zone === null) continue;
    const report = reportByZone.get(sensor.zone);
    updateSupervision(transition, sensor, report);
    if (!report) continue;
    updateReadingFaults(transition, sensor.id, report);
    updateOpenState(transition, sensor, report);
  }
}

export function handleStatus(transition: Transition, body: PanelStatusBody): void {
  markPanelOnline(transition);
  if (body.arm) updateMode(transition, body.arm);
  updateReadingFaults(transition, null, body);
  if (body.zones) updateZones(transition, body.zones);
  retrySirenStop(transition);
  // Buffered events precede a status, so a report that is this late will not come.
  transition.updateState({
    expectedAlarmReports: removeItems(transition.state.expectedAlarmReports, ({ expiresAt }) =>
      transition.isDue(expiresAt),
    ),
  });
}

/** False if the status carries nothing but readings, so that applying it would change no state. */
export function requiresWritePath(
  state: AlarmState,
  body: PanelStatusBody,
  nowMs: number,
): boolean {
  const transition = new Transition(state, nowMs, () => '');
  handleStatus(transition, body);
  return transition.state !== state;
}
