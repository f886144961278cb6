-- Up Migration

-- system_id and device_id have no foreign key: history outlives systems and devices.
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  system_id uuid NOT NULL,
  type text NOT NULL,
  code text NOT NULL,
  params jsonb NOT NULL,
  device_id uuid,
  device_name text,
  actor_user_id uuid,
  actor_name text,
  member_user_id uuid,
  created_at timestamptz NOT NULL,
  acknowledged_by uuid,
  acknowledged_at timestamptz
);
CREATE INDEX ON events (system_id, sequence_number DESC);
CREATE INDEX ON events (system_id, type, sequence_number DESC);
CREATE INDEX events_open_alarms ON events (system_id, sequence_number DESC)
  WHERE type IN ('alarm', 'emergency') AND acknowledged_at IS NULL;
-- These three serve account deletion.
CREATE INDEX ON events (actor_user_id) WHERE actor_user_id IS NOT NULL;
CREATE INDEX ON events (member_user_id) WHERE member_user_id IS NOT NULL;
CREATE INDEX events_invited_address ON events ((params ->> 'memberName'))
  WHERE type = 'member' AND member_user_id IS NULL;

CREATE TABLE alarm_contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  system_id uuid NOT NULL REFERENCES systems ON DELETE CASCADE,
  label text NOT NULL,
  phone text NOT NULL,
  channels text[] NOT NULL,
  order_index integer NOT NULL
);
CREATE INDEX ON alarm_contacts (system_id);
