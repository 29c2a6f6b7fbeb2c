-- Stores one push. It is one statement, and therefore one transaction.
--
--   $1      user id
--   $2, $3  Settings rows as JSON, and their count
--   $4, $5  TimeLabel rows as JSON, and their count
--   $6, $7  DrinkEntry rows as JSON, and their count
--
-- Every INSERT reads from `account`, so the account row is locked first and
-- stays locked until the commit. Each push reserves one millisecond per row
-- above all earlier pushes. The order of changed_at thus equals commit order,
-- and a row can never appear behind a cursor that a reader already holds.
-- Neither now() nor a sequence guarantees that.
--
-- Returns no row, and stores nothing, if the account has been deleted.
WITH account AS (
  UPDATE accounts
  SET last_changed_at = greatest(last_changed_at, clock_timestamp())
    + ($3::integer + $5::integer + $7::integer) * interval '1 ms'
  WHERE id = $1
  RETURNING id AS user_id,
    last_changed_at
      - ($3::integer + $5::integer + $7::integer) * interval '1 ms'
      AS range_start
),

saved_settings AS (
  INSERT INTO settings AS stored (
    user_id, id, unit, day_start, day_end, serving_ml, reminders_on,
    daily_goal_ml, updated_at, changed_at
  )
  SELECT user_id, id, unit, "dayStart", "dayEnd", "servingMl", "remindersOn",
    "dailyGoalMl", "updatedAt",
    range_start + ordinality * interval '1 ms'
  FROM account, ROWS FROM (json_to_recordset($2) AS (
    id text, unit text, "dayStart" text, "dayEnd" text, "servingMl" integer,
    "remindersOn" boolean, "dailyGoalMl" integer, "updatedAt" timestamptz
  )) WITH ORDINALITY
  ON CONFLICT (user_id, id) DO UPDATE
  SET unit = excluded.unit,
    day_start = excluded.day_start,
    day_end = excluded.day_end,
    serving_ml = excluded.serving_ml,
    reminders_on = excluded.reminders_on,
    daily_goal_ml = excluded.daily_goal_ml,
    updated_at = excluded.updated_at,
    changed_at = excluded.changed_at
  WHERE excluded.updated_at > stored.updated_at
),

saved_time_labels AS (
  INSERT INTO time_labels AS stored (
    user_id, id, time, reminder_on, quote_style, created_at, updated_at,
    deleted, changed_at
  )
  SELECT user_id, id, time, "reminderOn", "quoteStyle", "createdAt",
    "updatedAt", deleted,
    range_start + ($3 + ordinality) * interval '1 ms'
  FROM account, ROWS FROM (json_to_recordset($4) AS (
    id text, time text, "reminderOn" boolean, "quoteStyle" text,
    "createdAt" timestamptz, "updatedAt" timestamptz, deleted boolean
  )) WITH ORDINALITY
  ON CONFLICT (user_id, id) DO UPDATE
  SET reminder_on = excluded.reminder_on,
    quote_style = excluded.quote_style,
    created_at = excluded.created_at,
    updated_at = excluded.updated_at,
    deleted = excluded.deleted,
    changed_at = excluded.changed_at
  WHERE excluded.updated_at > stored.updated_at
),

saved_drink_entries AS (
  INSERT INTO drink_entries AS stored (
    user_id, id, taken_at, amount_ml, source, day_key, created_at, updated_at,
    deleted, changed_at
  )
  SELECT user_id, id, "takenAt", "amountMl", source, "dayKey", "createdAt",
    "updatedAt", deleted,
    range_start + ($3 + $5 + ordinality) * interval '1 ms'
  FROM account, ROWS FROM (json_to_recordset($6) AS (
    id uuid, "takenAt" text, "amountMl" integer, source text, "dayKey" date,
    "createdAt" timestamptz, "updatedAt" timestamptz, deleted boolean
  )) WITH ORDINALITY
  ON CONFLICT (user_id, id) DO UPDATE
  SET taken_at = excluded.taken_at,
    amount_ml = excluded.amount_ml,
    source = excluded.source,
    day_key = excluded.day_key,
    created_at = excluded.created_at,
    updated_at = excluded.updated_at,
    deleted = excluded.deleted,
    changed_at = excluded.changed_at
  WHERE excluded.updated_at > stored.updated_at
)

SELECT user_id FROM account
