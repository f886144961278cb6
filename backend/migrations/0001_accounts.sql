-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text,
  is_email_verified boolean NOT NULL DEFAULT false,
  phone text CONSTRAINT users_phone_key UNIQUE,
  password_hash text,
  language text NOT NULL,
  created_at timestamptz NOT NULL,
  -- An account that only typed an address must not block the account that verifies it.
  CONSTRAINT users_email_key UNIQUE (email, is_email_verified)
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

CREATE TABLE one_time_codes (
  -- A keyed hash of the code's purpose, address and user.
  key_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
  name text NOT NULL,
  key_hash bytea NOT NULL,
  hit_count integer NOT NULL,
  resets_at timestamptz NOT NULL,
  PRIMARY KEY (name, key_hash)
);
