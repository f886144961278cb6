-- Up Migration

-- Each chart range has its own series, identified by duration_sec.
-- Keyed by system, so a panel's next owner starts with no history. system_id has no
-- foreign key, whose check would lock the system row; retention removes orphaned rows.
CREATE TABLE reading_buckets (
  system_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  duration_sec integer NOT NULL,
  temperature_min real,
  temperature_max real,
  battery_min smallint,
  battery_max smallint,
  signal_min smallint,
  signal_max smallint,
  mains_min smallint,
  mains_max smallint,
  PRIMARY KEY (system_id, duration_sec, started_at)
) WITH (fillfactor = 85);
-- Serves retention. On the plain column, a planner without statistics would also use it to find
-- one system's bucket, and read that of every system.
CREATE INDEX ON reading_buckets (duration_sec, (started_at AT TIME ZONE 'UTC'));
