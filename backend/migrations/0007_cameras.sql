-- Up Migration

-- Deleting the device or its system deletes the credentials and releases the serial.
CREATE TABLE cameras (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  serial text NOT NULL UNIQUE,
  secret_hash bytea NOT NULL
);

CREATE TABLE camera_bind_tokens (
  token_hash bytea PRIMARY KEY,
  system_id uuid NOT NULL REFERENCES systems ON DELETE CASCADE,
  command_id uuid NOT NULL,
  issued_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  room text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON camera_bind_tokens (system_id);
CREATE INDEX ON camera_bind_tokens (issued_by);
