import type { Actor } from '../schemas/events';
import type { IncidentKind, IncidentTrigger } from '../schemas/incidents';
import type { ActiveIncident, AlarmState, ZoneTrigger } from './alarmState';
import { startSiren, stopSiren } from './panel/siren';
import { removeItems, upsertZoneItem, type Transition } from './transition';

export function hasActiveIntrusion(state: AlarmState): boolean {
  return state.incidents.some((incident) => incident.kind === 'intrusion');
}

/** Unlike `hasActiveIntrusion`, also true while `entryDelay` runs. */
export function isIntrusionInProgress(state: AlarmState): boolean {
  return state.entryDelay !== null || hasActiveIntrusion(state);
}

export function createZoneTrigger(transition: Transition, zone: string): ZoneTrigger {
  const sensor = transition.findSensor(zone);
  return {
    zone,
    deviceId: sensor?.id ?? null,
    deviceName: sensor?.name ?? null,
    room: sensor?.room || null,
    triggeredAt: transition.now,
  };
}

function storeIncident(transition: Transition, incident: ActiveIncident): void {
  const others = removeItems(transition.state.incidents, ({ id }) => id === incident.id);
  transition.updateState({ incidents: [...others, incident] });
}

/** Opens or joins the incident of `kind` (and, for an emergency, of `sender`); returns its id. */
export function raiseIncident(
  transition: Transition,
  kind: IncidentKind,
  trigger: IncidentTrigger,
  sender?: Actor,
): string {
  const { incidents, settings } = transition.state;
  const senderId = sender?.userId ?? null;
  const active = incidents.find((item) => item.kind === kind && item.senderId === senderId);
  const id = active?.id ?? transition.generateId();
  const shouldNotify =
    !active ||
    kind === 'emergency' ||
    transition.nowMs >= Date.parse(active.notifiedAt) + settings.sirenSec * 1000;
  const zones = active?.zones ?? [];
  const isNewZone = zones.every(({ zone }) => zone !== trigger.zone);

  storeIncident(transition, {
    id,
    kind,
    senderId,
    notifiedAt: shouldNotify
      ? transition.getTimeAfter(transition.queueDelaySec)
      : active.notifiedAt,
    zones: trigger.zone ? upsertZoneItem(zones, { zone: trigger.zone, isRestored: false }) : [],
  });
  if (!active) {
    transition.addEffect({ type: 'open_incident', incident: { id, kind, trigger, sender } });
  } else if (shouldNotify || isNewZone) {
    transition.addEffect({
      type: 'join_incident',
      incident: { id, trigger, shouldNotify, sender },
    });
  }
  if (shouldNotify) startSiren(transition);
  return id;
}

export function resolveIncidents(
  transition: Transition,
  isMatch: (incident: ActiveIncident) => boolean,
  actor: Actor | null,
): void {
  const { incidents, silencedZones, settings } = transition.state;
  const resolved = incidents.filter(isMatch);
  if (resolved.length === 0) return;

  const expiresAt = transition.getTimeAfter(settings.sirenSec);
  const detectingZones = resolved
    .filter(({ kind }) => kind === 'smoke' || kind === 'water')
    .flatMap(({ kind, zones }) =>
      zones.filter(({ isRestored }) => !isRestored).map(({ zone }) => ({ zone, kind, expiresAt })),
    );
  transition.updateState({
    incidents: removeItems(incidents, isMatch),
    silencedZones: [
      ...removeItems(silencedZones, ({ expiresAt }) => transition.isDue(expiresAt)),
      ...detectingZones,
    ],
  });
  for (const { id } of resolved) {
    transition.addEffect({ type: 'resolve_incident', incident: { id, actor } });
  }
  stopSiren(transition);
}

export function isZoneSilenced(transition: Transition, zone: string, kind: IncidentKind): boolean {
  return transition.state.silencedZones.some(
    (item) => item.zone === zone && item.kind === kind && !transition.isDue(item.expiresAt),
  );
}

/** Lets a restored detector trigger again, whether its incident has ended or ends later. */
export function unsilenceZone(transition: Transition, zone: string): void {
  const { incidents, silencedZones } = transition.state;
  transition.updateState({
    silencedZones: removeItems(silencedZones, (item) => item.zone === zone),
  });
  for (const incident of incidents) {
    if (!incident.zones.some((item) => item.zone === zone && !item.isRestored)) continue;
    const zones = upsertZoneItem(incident.zones, { zone, isRestored: true });
    storeIncident(transition, { ...incident, zones });
  }
}
