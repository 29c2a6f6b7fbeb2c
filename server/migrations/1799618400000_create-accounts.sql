-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email COLLATE "C")),
  password_hash text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The highest changed_at assigned to any of the account's rows.
  last_changed_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Keyed by address, because the account exists only after the first sign-in.
CREATE TABLE email_codes (
  email text PRIMARY KEY,
  code_hmac bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible requires; expire is in epoch ms.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, email_codes, sessions, accounts;
