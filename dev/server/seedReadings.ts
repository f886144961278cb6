import type { DatabaseContext } from '@vakta/backend/context';
import { recordReadings, type PanelReading } from '@vakta/backend/models/panels/readings';
import { HOUR_MS, READING_SERIES } from '@vakta/core';
import type { PanelReadings } from '../controlApi';

const DISCHARGE_PERCENT_PER_HOUR = 7;
const CHARGE_PERCENT_PER_HOUR = 5;

interface Episode {
  startAgeHours: number;
  durationHours: number;
}

const POWER_CUTS: Episode[] = [
  { startAgeHours: 19, durationHours: 1.5 },
  { startAgeHours: 110, durationHours: 10.5 },
  { startAgeHours: 500, durationHours: 4 },
];
const OFFLINE_PERIODS: Episode[] = [
  { startAgeHours: 9, durationHours: 1 },
  { startAgeHours: 290, durationHours: 17 },
];

function getElapsedHours({ startAgeHours }: Episode, ageHours: number): number {
  return startAgeHours - ageHours;
}

function isDuringEpisode(episodes: Episode[], ageHours: number): boolean {
  return episodes.some((episode) => {
    const elapsedHours = getElapsedHours(episode, ageHours);
    return elapsedHours >= 0 && elapsedHours < episode.durationHours;
  });
}

/** The battery charge that power cuts have used and the charger has yet to restore. */
function getDischargePercent(ageHours: number): number {
  const percents = POWER_CUTS.map((cut) => {
    const elapsedHours = getElapsedHours(cut, ageHours);
    const usedPercent = Math.min(elapsedHours, cut.durationHours) * DISCHARGE_PERCENT_PER_HOUR;
    return usedPercent - Math.max(0, elapsedHours - cut.durationHours) * CHARGE_PERCENT_PER_HOUR;
  });
  return Math.max(0, ...percents);
}

/** A daily cycle that peaks at 15:00 UTC, on top of slower changes of weather. */
function getTemperatureOffsetC(timeMs: number): number {
  const hours = timeMs / HOUR_MS;
  return Math.cos(((hours - 15) / 24) * 2 * Math.PI) * 0.9 + Math.sin(hours / 41) * 0.7;
}

/** Stores 30 days of history for `systemId`, ending at its panel's `current` readings. */
export async function seedReadings(
  context: DatabaseContext,
  systemId: string,
  current: PanelReadings,
): Promise<void> {
  const { battery, signal, tempC } = current;
  const nowMs = context.clock.now();
  const intervalMs = READING_SERIES['24h'].bucketSec * 1000;
  const readings: PanelReading[] = [];
  for (let ageMs = READING_SERIES['30d'].rangeSec * 1000; ageMs >= 0; ageMs -= intervalMs) {
    const ageHours = ageMs / HOUR_MS;
    if (isDuringEpisode(OFFLINE_PERIODS, ageHours)) continue;
    const dischargePercent = getDischargePercent(ageHours);
    // The heating is off during a power cut.
    const temperatureDeltaC =
      getTemperatureOffsetC(nowMs - ageMs) - getTemperatureOffsetC(nowMs) - dischargePercent / 18;
    const isSignalReduced = Math.sin(ageHours / 2.3) * Math.sin(ageHours / 11) > 0.8;
    readings.push({
      systemId,
      receivedAt: new Date(nowMs - ageMs),
      body: {
        battery: battery && Math.max(0, Math.round(battery - dischargePercent)),
        signal: signal && signal - Number(isSignalReduced),
        tempC: tempC === null ? null : Math.round((tempC + temperatureDeltaC) * 10) / 10,
        mains: !isDuringEpisode(POWER_CUTS, ageHours),
      },
    });
  }
  await recordReadings(context.pool, readings);
}
