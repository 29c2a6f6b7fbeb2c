-- Up Migration

-- In each table, updated_at comes from the device and decides conflicts.
-- changed_at is assigned by the server and orders the pull. Its precision
-- equals the cursor's, so a cursor identifies exactly one row of an account.

CREATE TABLE settings (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL CHECK (id = 'settings'),
  unit text NOT NULL,
  day_start text NOT NULL,
  day_end text NOT NULL,
  serving_ml integer NOT NULL,
  reminders_on boolean NOT NULL,
  daily_goal_ml integer NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON settings (user_id, changed_at);

CREATE TABLE time_labels (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  time text NOT NULL,
  reminder_on boolean NOT NULL,
  quote_style text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted boolean NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON time_labels (user_id, changed_at);

CREATE TABLE drink_entries (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  -- ISO 8601 text, because timestamptz discards the UTC offset.
  taken_at text NOT NULL,
  amount_ml integer NOT NULL,
  source text NOT NULL,
  day_key date NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted boolean NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON drink_entries (user_id, changed_at);

-- The format of Date.prototype.toISOString, in any session time zone.
CREATE FUNCTION to_iso_string(instant timestamptz) RETURNS text
  LANGUAGE sql STABLE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Down Migration

DROP FUNCTION to_iso_string;
DROP TABLE drink_entries, time_labels, settings;
