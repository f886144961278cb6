import {
  MAX_SIGNAL_LEVEL,
  toSiteTime,
  type ReadingHistory,
  type ReadingMetric,
  type ReadingRange,
} from '@vakta/core';
import { scaleLinear } from 'd3-scale';
import { METRIC_DEFINITIONS } from '../metrics';

export interface ChartPoint {
  timeMs: number;
  min: number;
  max: number;
}

const FIXED_VALUE_TICKS: Partial<Record<ReadingMetric, number[]>> = {
  battery: [0, 50, 100],
  signal: Array.from({ length: MAX_SIGNAL_LEVEL + 1 }, (_, level) => level),
  mains: [0, 1],
};

export function getExtremes({ buckets }: ReadingHistory) {
  return {
    min: Math.min(...buckets.map((bucket) => bucket.min)),
    max: Math.max(...buckets.map((bucket) => bucket.max)),
  };
}

/** Ascending ticks that span every value of `history` and the metric's threshold. */
export function listValueTicks(history: ReadingHistory, metric: ReadingMetric): number[] {
  const { threshold } = METRIC_DEFINITIONS[metric];
  const { min, max } = getExtremes(history);
  const domain = [Math.min(min, threshold - 1), Math.max(max, threshold + 5)];
  return FIXED_VALUE_TICKS[metric] ?? scaleLinear().domain(domain).nice(4).ticks(4);
}

/** Every sixth hour, midnight or Monday of the site's wall clock, in Unix milliseconds. */
export function listTimeTicks(
  { from, to }: ReadingHistory,
  range: ReadingRange,
  timeZone: string,
): number[] {
  const ticks: number[] = [];
  const time = toSiteTime(from, timeZone).startOf(range === '30d' ? 'isoWeek' : 'day');
  while (time.isSameOrBefore(to)) {
    if (time.isSameOrAfter(from)) ticks.push(time.valueOf());
    // Setting the hour, unlike adding hours, follows a daylight saving change.
    if (range === '24h') time.hour(time.hour() - (time.hour() % 6) + 6);
    else time.add(1, range === '7d' ? 'day' : 'week');
  }
  return ticks;
}

/** Splits the buckets into unbroken runs. Each run has a last point at the end of its last bucket. */
export function listSegments({ buckets, bucketSec, to }: ReadingHistory): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  for (const { startedAt, min, max } of buckets) {
    const timeMs = Date.parse(startedAt);
    const endMs = Math.min(timeMs + bucketSec * 1000, Date.parse(to));
    const points = [
      { timeMs, min, max },
      { timeMs: endMs, min, max },
    ];
    const segment = segments.at(-1);
    if (segment?.at(-1)?.timeMs === timeMs) segment.splice(-1, 1, ...points);
    else segments.push(points);
  }
  return segments;
}
