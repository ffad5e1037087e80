const COLUMNS =
  'id, user_id, date, status, bullets, bullet_sources, source_message_ids, regen_count, built_at';

export const findSummary = (space, { userId, date }) =>
  space.row(`SELECT ${COLUMNS} FROM daily_summaries WHERE user_id = $1 AND date = $2`, [
    userId,
    date,
  ]);

/** Leaves the bullets as they are, so that the last good summary outlives a failure. */
export const setSummaryStatus = (space, { userId, date }, status) =>
  space.row(
    `INSERT INTO daily_summaries (user_id, date, status) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, date) DO UPDATE SET status = $3 RETURNING ${COLUMNS}`,
    [userId, date, status],
  );

/** Adds `cost` to the day's count; resolves to 0, saving nothing, if that would pass `allowed`. */
export const saveSummary = (space, { userId, date }, { lines, sourceIds, cost, allowed }) =>
  space.run(
    `INSERT INTO daily_summaries AS s
       (user_id, date, status, bullets, bullet_sources, source_message_ids, regen_count, built_at)
     VALUES ($1, $2, 'ready', $3, $4, $5, $6, now())
     ON CONFLICT (user_id, date) DO UPDATE
       SET status = 'ready', bullets = $3, bullet_sources = $4, source_message_ids = $5,
           regen_count = s.regen_count + $6, built_at = now()
     WHERE s.regen_count + $6 <= $7`,
    [
      userId,
      date,
      lines.map((line) => line.text),
      JSON.stringify(lines.map((line) => line.sourceIds)),
      sourceIds,
      cost,
      allowed,
    ],
  );

/** The inbox's last 24 hours, Important first, with what the assistant made of each mail. */
export const listMailForSummary = (space, userId, limit) =>
  space.rows(
    `SELECT m.id, m.subject, m.priority, m.read, m.ai_status, m.ai_summary AS summary,
            json_build_object('name', m.from_name, 'email', m.from_email) AS "from",
            (SELECT coalesce(json_agg(json_build_object('text', t.text, 'dueDate', t.due_date)), '[]')
               FROM todos t WHERE t.message_id = m.id AND t.done_at IS NULL) AS todos
       FROM messages m
      WHERE m.folder_id = (SELECT id FROM folders WHERE user_id = $1 AND kind = 'inbox')
        AND m.received_at > now() - interval '24 hours'
      ORDER BY array_position(ARRAY['important', 'other', 'canWait'], m.priority), m.received_at DESC
      LIMIT $2`,
    [userId, limit],
  );
