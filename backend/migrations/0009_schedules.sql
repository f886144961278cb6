-- Up Migration

CREATE TABLE schedules (
  id uuid PRIMARY KEY,
  system_id uuid NOT NULL REFERENCES systems ON DELETE CASCADE,
  name text,
  weekdays smallint[] NOT NULL,
  time_of_day text NOT NULL,
  mode text NOT NULL CHECK (mode IN ('home', 'away')),
  -- The next occurrence, skipped or not. Null while the schedule is disabled.
  due_at timestamptz,
  is_skipped boolean NOT NULL
);
CREATE INDEX ON schedules (system_id);
