-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text UNIQUE,
  is_email_verified boolean NOT NULL DEFAULT false,
  phone text UNIQUE,
  password_hash text,
  language text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  push_token text UNIQUE,
  push_platform text CHECK (push_platform IN ('ios', 'android')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
