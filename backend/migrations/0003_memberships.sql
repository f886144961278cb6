-- Up Migration

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  system_id uuid NOT NULL REFERENCES systems ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'arm', 'viewer')),
  status text NOT NULL CHECK (status IN ('invited', 'active')),
  invite_target text NOT NULL,
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  -- The end of time-limited access.
  expires_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (system_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX memberships_single_owner ON memberships (system_id) WHERE role = 'owner';
CREATE UNIQUE INDEX ON memberships (invite_target, system_id) WHERE status = 'invited';
CREATE INDEX ON memberships (invited_by);
