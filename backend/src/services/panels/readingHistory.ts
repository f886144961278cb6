import {
  READING_RANGES,
  READING_SERIES,
  type ReadingHistory,
  type ReadingQuery,
  type ReadingRange,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { deleteReadingBuckets, findReadingSeries } from '../../models/panels/readings';
import { createSystemNotFoundError } from '../systems/getSystem';

const DELETE_BATCH_ROW_COUNT = 5000;

function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function getBucketStartMs(timeMs: number, range: ReadingRange): number {
  return timeMs - (timeMs % (READING_SERIES[range].bucketSec * 1000));
}

function getRangeStartMs(nowMs: number, range: ReadingRange): number {
  return getBucketStartMs(nowMs - READING_SERIES[range].rangeSec * 1000, range);
}

export async function getReadingHistory(
  { pool, clock }: ServerContext,
  systemId: string,
  { metric, range }: ReadingQuery,
): Promise<ReadingHistory> {
  const { bucketSec } = READING_SERIES[range];
  const bucketMs = bucketSec * 1000;
  const nowMs = clock.now();
  const fromMs = getRangeStartMs(nowMs, range);
  const series = await findReadingSeries(pool, systemId, metric, bucketSec, new Date(fromMs));
  if (!series) throw createSystemNotFoundError(systemId);

  // Neither the time before the system existed nor the incomplete current bucket is a gap.
  const creationBucketMs = getBucketStartMs(series.systemCreatedAt.getTime(), range);
  let expectedStartMs = Math.max(fromMs, creationBucketMs + bucketMs);
  const gaps: ReadingHistory['gaps'] = [];
  for (const { startMs } of [...series.buckets, { startMs: getBucketStartMs(nowMs, range) }]) {
    if (startMs > expectedStartMs) {
      gaps.push({ from: toIsoString(expectedStartMs), to: toIsoString(startMs) });
    }
    expectedStartMs = startMs + bucketMs;
  }

  const buckets = series.buckets.flatMap(({ startMs, min, max }) =>
    min === null || max === null ? [] : [{ startedAt: toIsoString(startMs), min, max }],
  );
  return { from: toIsoString(fromMs), to: toIsoString(nowMs), bucketSec, buckets, gaps };
}

/** Deletes one batch of the buckets that no chart shows. Returns true if more may remain. */
export async function deleteExpiredReadings({ pool, clock }: ServerContext): Promise<boolean> {
  let hasMore = false;
  for (const range of READING_RANGES) {
    const cutoff = new Date(getRangeStartMs(clock.now(), range));
    const { bucketSec } = READING_SERIES[range];
    const rowCount = await deleteReadingBuckets(pool, bucketSec, cutoff, DELETE_BATCH_ROW_COUNT);
    hasMore ||= rowCount === DELETE_BATCH_ROW_COUNT;
  }
  return hasMore;
}
