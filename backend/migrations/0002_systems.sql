-- Up Migration

CREATE TABLE panels (
  serial text PRIMARY KEY,
  secret_hash bytea NOT NULL,
  connection_epoch integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

-- Separate from systems so that heartbeats never lock a system row.
CREATE TABLE panel_status (
  serial text PRIMARY KEY REFERENCES panels ON DELETE CASCADE,
  received_at timestamptz NOT NULL,
  battery smallint,
  signal smallint,
  temperature_c double precision,
  mains_power boolean,
  -- [battery, signal, tempC, last seen in Unix seconds] by zone, so a heartbeat writes one row.
  zone_readings jsonb NOT NULL DEFAULT '{}'
) WITH (fillfactor = 50);

CREATE TABLE systems (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version integer NOT NULL DEFAULT 1,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  site_type text NOT NULL CHECK (site_type IN ('home', 'business')),
  time_zone text NOT NULL,
  language text NOT NULL,
  panel_serial text UNIQUE REFERENCES panels,
  arm_mode text NOT NULL DEFAULT 'disarmed' CHECK (arm_mode IN ('disarmed', 'home', 'away')),
  -- MachineState from core: deadlines, active incidents, pending commands and fault episodes.
  machine_state jsonb NOT NULL DEFAULT '{}',
  entry_delay_sec integer NOT NULL,
  exit_delay_sec integer NOT NULL,
  siren_sec integer NOT NULL,
  siren_volume text NOT NULL CHECK (siren_volume IN ('low', 'high')),
  home_lat double precision,
  home_lng double precision,
  home_radius_m integer NOT NULL,
  created_at timestamptz NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX ON systems (owner_id);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  system_id uuid NOT NULL REFERENCES systems ON DELETE CASCADE,
  kind text NOT NULL,
  zone text,
  name text NOT NULL,
  room text NOT NULL,
  -- A camera's. The readings of sensors are in panel_status.
  signal smallint,
  last_seen_at timestamptz,
  is_open boolean NOT NULL DEFAULT false,
  is_bypassed boolean NOT NULL DEFAULT false,
  faults text[] NOT NULL DEFAULT '{}',
  params jsonb NOT NULL,
  added_at timestamptz NOT NULL,
  UNIQUE (system_id, zone)
) WITH (fillfactor = 70);

CREATE TABLE commands (
  id uuid PRIMARY KEY,
  system_id uuid NOT NULL REFERENCES systems ON DELETE CASCADE,
  issued_by uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  action text NOT NULL,
  payload jsonb NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed', 'timeout')),
  failure_reason text,
  incident_id uuid,
  device_id uuid,
  created_at timestamptz NOT NULL,
  completed_at timestamptz,
  UNIQUE (system_id, issued_by, idempotency_key)
);
CREATE INDEX ON commands (issued_by);

-- Frames that wait for the process holding the panel's socket. Delivery deletes the row.
CREATE TABLE panel_outbox (
  serial text NOT NULL REFERENCES panels ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  message jsonb NOT NULL,
  -- Null for a configuration, which is valid until the next one.
  deadline timestamptz,
  PRIMARY KEY (serial, sequence_number)
);
