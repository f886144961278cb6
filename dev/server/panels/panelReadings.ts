import type { AlarmState, PanelStatusBody, SensorKind } from '@vakta/core';
import type { PanelReadings, PanelSimulatorState, ZoneReadings } from '../../controlApi';

export interface InitialReadings {
  readings?: Partial<PanelReadings>;
  /** By zone. A zone itself exists only once it is in the backend's configuration. */
  zoneReadings?: Record<string, Partial<ZoneReadings>>;
}

const DEFAULT_PANEL_READINGS: PanelReadings = { battery: 87, signal: 4, tempC: 21.5, mains: true };
const DEFAULT_ZONE_READINGS: ZoneReadings = { battery: 100, signal: 4, tempC: null };

/** Takes from `changes` only the defined values of keys that `current` has. */
function mergeReadings<Readings extends object>(
  current: Readings,
  changes: Partial<Readings> = {},
): Readings {
  const entries = Object.entries(changes).filter(
    ([key, value]) => key in current && value !== undefined,
  );
  return { ...current, ...Object.fromEntries(entries) };
}

/** What a simulated panel and its sensors measure. */
export function createPanelReadings(initial: InitialReadings) {
  let panelReadings = mergeReadings(DEFAULT_PANEL_READINGS, initial.readings);
  const readingsByZone = new Map(Object.entries(initial.zoneReadings ?? {}));
  const missingSinceMsByZone = new Map<string, number>();
  const getZoneReadings = (zone: string) =>
    mergeReadings(DEFAULT_ZONE_READINGS, readingsByZone.get(zone));

  const getZones = (state: AlarmState): PanelSimulatorState['zones'] =>
    state.devices.map(({ id: zone, kind, open }) => ({
      zone,
      kind: kind as SensorKind,
      open,
      isMissing: missingSinceMsByZone.has(zone),
      ...getZoneReadings(zone),
    }));

  return {
    getZones,
    getPanelReadings: () => panelReadings,
    getStatusBody: (state: AlarmState, nowMs: number): PanelStatusBody => ({
      ...panelReadings,
      arm: state.armMode,
      zones: getZones(state).map(({ kind, isMissing, ...report }) => ({
        ...report,
        lastSeenAgeSec: Math.round(
          (nowMs - (missingSinceMsByZone.get(report.zone) ?? nowMs)) / 1000,
        ),
      })),
    }),
    setPanelReadings(changes: Partial<PanelReadings>): void {
      panelReadings = mergeReadings(panelReadings, changes);
    },
    setZoneReadings(zone: string, changes: Partial<ZoneReadings>): void {
      readingsByZone.set(zone, mergeReadings(getZoneReadings(zone), changes));
    },
    setZoneMissing(zone: string, isMissing: boolean, nowMs: number): void {
      if (isMissing) missingSinceMsByZone.set(zone, missingSinceMsByZone.get(zone) ?? nowMs);
      else missingSinceMsByZone.delete(zone);
    },
  };
}
