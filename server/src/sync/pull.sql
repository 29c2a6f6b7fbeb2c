-- Reads one page of changes as the JSON text of a PullResponse. It is one
-- statement, and therefore reads all three tables from one snapshot.
--
--   $1  user id
--   $2  cursor, exclusive; null selects every row
--   $3  page size
--
-- One extra row shows whether another page follows. Each branch has its own
-- LIMIT, so that a page is a bounded index scan however many rows follow it.
WITH changes AS (
  (
    SELECT 'settings' AS collection, changed_at, to_json(api_row) AS fields
    FROM settings, LATERAL (
      SELECT id, unit, day_start AS "dayStart", day_end AS "dayEnd",
        serving_ml AS "servingMl", reminders_on AS "remindersOn",
        daily_goal_ml AS "dailyGoalMl",
        to_iso_string(updated_at) AS "updatedAt"
    ) AS api_row
    WHERE user_id = $1
      AND changed_at > coalesce($2::timestamptz, '-infinity')
    ORDER BY changed_at LIMIT $3::integer + 1
  )
  UNION ALL
  (
    SELECT 'timeLabels', changed_at, to_json(api_row)
    FROM time_labels, LATERAL (
      SELECT id, time, reminder_on AS "reminderOn", quote_style AS "quoteStyle",
        to_iso_string(created_at) AS "createdAt",
        to_iso_string(updated_at) AS "updatedAt", deleted
    ) AS api_row
    WHERE user_id = $1
      AND changed_at > coalesce($2::timestamptz, '-infinity')
    ORDER BY changed_at LIMIT $3::integer + 1
  )
  UNION ALL
  (
    SELECT 'drinkEntries', changed_at, to_json(api_row)
    FROM drink_entries, LATERAL (
      SELECT id, taken_at AS "takenAt", amount_ml AS "amountMl", source,
        day_key AS "dayKey", to_iso_string(created_at) AS "createdAt",
        to_iso_string(updated_at) AS "updatedAt", deleted
    ) AS api_row
    WHERE user_id = $1
      AND changed_at > coalesce($2::timestamptz, '-infinity')
    ORDER BY changed_at LIMIT $3::integer + 1
  )
  ORDER BY changed_at LIMIT $3::integer + 1
),

page AS (
  SELECT * FROM changes ORDER BY changed_at LIMIT $3::integer
)

SELECT json_build_object(
  'settings',
  coalesce(json_agg(fields) FILTER (WHERE collection = 'settings'), '[]'),
  'timeLabels',
  coalesce(json_agg(fields) FILTER (WHERE collection = 'timeLabels'), '[]'),
  'drinkEntries',
  coalesce(json_agg(fields) FILTER (WHERE collection = 'drinkEntries'), '[]'),
  'cursor', to_iso_string(coalesce(max(changed_at), $2)),
  'hasMore', (SELECT count(*) FROM changes) > $3
)::text AS page_json
FROM page
