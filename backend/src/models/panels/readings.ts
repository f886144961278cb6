import {
  READING_METRICS,
  READING_SERIES,
  type PanelStatusBody,
  type ReadingMetric,
} from '@vakta/core';
import type { Queryable } from '../../db/pool';

export interface PanelReading {
  systemId: string;
  receivedAt: Date;
  body: PanelStatusBody;
}

const BUCKET_DURATIONS_SEC = Object.values(READING_SERIES).map((series) => series.bucketSec);
const SHORTEST_DURATION_SEC = Math.min(...BUCKET_DURATIONS_SEC);

function joinMetricSql(buildSql: (metric: ReadingMetric) => string, separator = ', '): string {
  return READING_METRICS.map(buildSql).join(separator);
}

function buildBucketStartSql(durationSecSql: string | number): string {
  return `date_bin(${durationSecSql} * interval '1 second', received_at, 'epoch')`;
}

// Buckets nest, so a reading within the extremes of its shortest bucket changes none of them.
// That is the usual heartbeat, which costs one index lookup and writes nothing. A scalar
// subquery stays an index lookup whatever the table statistics say.
const RECORD_READINGS_SQL = `
  INSERT INTO reading_buckets AS stored
    (system_id, duration_sec, started_at, ${joinMetricSql((name) => `${name}_min, ${name}_max`)})
  SELECT system_id, duration_sec, ${buildBucketStartSql('duration_sec')},
         ${joinMetricSql((name) => `min(${name}), max(${name})`)}
  FROM unnest($1::uuid[], $2::timestamptz[], $3::smallint[], $4::smallint[],
              $5::numeric(6, 2)[]::real[], $6::boolean[]::int[])
         AS reading (system_id, received_at, battery, signal, temperature, mains),
       unnest(ARRAY[${BUCKET_DURATIONS_SEC.join()}]) AS duration_sec
  WHERE (
    SELECT ${joinMetricSql((name) => `(${name} IS NULL OR ${name} BETWEEN ${name}_min AND ${name}_max)`, ' AND ')}
    FROM reading_buckets AS shortest
    WHERE shortest.system_id = reading.system_id
      AND shortest.duration_sec = ${SHORTEST_DURATION_SEC}
      AND shortest.started_at = ${buildBucketStartSql(SHORTEST_DURATION_SEC)}) IS NOT TRUE
  GROUP BY 1, 2, 3
  ORDER BY 1, 2, 3
  ON CONFLICT (system_id, duration_sec, started_at) DO UPDATE
  SET ${joinMetricSql(
    (name) => `${name}_min = least(stored.${name}_min, excluded.${name}_min),
               ${name}_max = greatest(stored.${name}_max, excluded.${name}_max)`,
  )}`;

/** Adds `readings` to their systems' history, in one idempotent statement. */
export async function recordReadings(
  database: Queryable,
  readings: readonly PanelReading[],
): Promise<void> {
  const fields = ['battery', 'signal', 'tempC', 'mains'] as const;
  await database.query({
    name: 'recordReadings',
    text: RECORD_READINGS_SQL,
    values: [
      readings.map(({ systemId }) => systemId),
      readings.map(({ receivedAt }) => receivedAt),
      ...fields.map((field) => readings.map(({ body }) => body[field])),
    ],
  });
}

interface StoredSeries {
  systemCreatedAt: Date;
  buckets: { startMs: number; min: number | null; max: number | null }[];
}

export async function findReadingSeries(
  database: Queryable,
  systemId: string,
  metric: ReadingMetric,
  bucketSec: number,
  from: Date,
): Promise<StoredSeries | null> {
  const selectExtremeSql = (suffix: 'min' | 'max') =>
    `CASE $2::text ${joinMetricSql((name) => `WHEN '${name}' THEN ${name}_${suffix}`, ' ')} END`;
  const { rows } = await database.query<StoredSeries>(
    `SELECT created_at AS "systemCreatedAt",
       (SELECT coalesce(json_agg(json_build_object(
                 'startMs', extract(epoch FROM started_at) * 1000,
                 'min', ${selectExtremeSql('min')},
                 'max', ${selectExtremeSql('max')}) ORDER BY started_at), '[]')
        FROM reading_buckets
        WHERE system_id = $1 AND duration_sec = $3 AND started_at >= $4) AS buckets
     FROM systems WHERE id = $1`,
    [systemId, metric, bucketSec, from],
  );
  return rows[0] ?? null;
}

/** Deletes at most `maxRowCount` buckets that started before `cutoff`. Returns the row count. */
export async function deleteReadingBuckets(
  database: Queryable,
  bucketSec: number,
  cutoff: Date,
  maxRowCount: number,
): Promise<number> {
  const { rowCount } = await database.query(
    `DELETE FROM reading_buckets WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM reading_buckets
       WHERE duration_sec = $1 AND started_at AT TIME ZONE 'UTC' < $2::timestamptz AT TIME ZONE 'UTC'
       LIMIT $3))`,
    [bucketSec, cutoff, maxRowCount],
  );
  return rowCount ?? 0;
}
