import { object, type InferType } from 'yup';
import { DAY_SEC } from '../durations';
import { createEnumField } from '../validation';

export const READING_METRICS = ['battery', 'signal', 'temperature', 'mains'] as const;
export type ReadingMetric = (typeof READING_METRICS)[number];

export const READING_RANGES = ['24h', '7d', '30d'] as const;
export type ReadingRange = (typeof READING_RANGES)[number];

/** A bucket is about one dp of a phone's chart. Each `bucketSec` divides the next. */
export const READING_SERIES: Record<ReadingRange, { rangeSec: number; bucketSec: number }> = {
  '24h': { rangeSec: DAY_SEC, bucketSec: 5 * 60 },
  '7d': { rangeSec: 7 * DAY_SEC, bucketSec: 30 * 60 },
  '30d': { rangeSec: 30 * DAY_SEC, bucketSec: 120 * 60 },
};

export const readingQuerySchema = object({
  metric: createEnumField(READING_METRICS).required(),
  range: createEnumField(READING_RANGES).default('24h'),
});
export type ReadingQuery = InferType<typeof readingQuerySchema>;

/** The extremes of one metric in one time bucket. For `mains`, 1 is on and 0 is off. */
interface ReadingBucket {
  startedAt: string;
  min: number;
  max: number;
}

export interface ReadingHistory {
  from: string;
  to: string;
  bucketSec: number;
  /** Oldest first. Omits buckets in which the panel reported no value for the metric. */
  buckets: ReadingBucket[];
  /** Runs of complete buckets in which the panel sent no status at all. */
  gaps: { from: string; to: string }[];
}
