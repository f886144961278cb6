-- Up Migration

-- The opening event holds the start time, the sender and the acknowledged state.
CREATE TABLE incidents (
  id uuid PRIMARY KEY,
  system_id uuid NOT NULL REFERENCES systems ON DELETE CASCADE,
  kind text NOT NULL,
  triggers jsonb NOT NULL,
  -- The trigger that the latest notification names.
  notified_trigger jsonb NOT NULL,
  notified_at timestamptz NOT NULL,
  position jsonb,
  resolution_event_id uuid
);
CREATE INDEX ON incidents (system_id, resolution_event_id);

CREATE TABLE acknowledgements (
  incident_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_responding boolean NOT NULL,
  acknowledged_at timestamptz NOT NULL,
  PRIMARY KEY (incident_id, user_id)
);
CREATE INDEX ON acknowledgements (user_id);

-- One row per attempt to reach one recipient.
CREATE TABLE deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  incident_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
  channel text NOT NULL,
  purpose text NOT NULL,
  -- A user for push; an alarm contact for SMS and voice.
  recipient_id uuid NOT NULL,
  status text NOT NULL,
  updated_at timestamptz NOT NULL,
  -- The remaining columns are null for push. Retries share message_id.
  label text,
  phone text,
  message_id uuid,
  retry_count integer
);
CREATE INDEX ON deliveries (incident_id, sequence_number);
CREATE INDEX ON deliveries (message_id) WHERE channel = 'sms';
