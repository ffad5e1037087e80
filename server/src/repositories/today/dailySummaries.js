import { prepared } from '../../core/queries.js';
import { ANSWERED, IN_INBOX, MAIL_HEADING } from './mailColumns.js';

const COLUMNS = `id, user_id, date, status, bullets, bullet_leads, bullet_sources, source_message_ids,
  arrived_count, regen_count, requested_at, built_at`;

export const findSummary = (space, { userId, date }) =>
  space.row(prepared(`SELECT ${COLUMNS} FROM daily_summaries WHERE user_id = $1 AND date = $2`), [
    userId,
    date,
  ]);

export const lockSummary = (space, { userId, date }) =>
  space.row(`SELECT ${COLUMNS} FROM daily_summaries WHERE user_id = $1 AND date = $2 FOR UPDATE`, [
    userId,
    date,
  ]);

/** Leaves the bullets as they are, so that the last good summary outlives a failure. */
export const markSummaryRequested = (space, { userId, date }, status) =>
  space.row(
    `INSERT INTO daily_summaries (user_id, date, status, requested_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, date) DO UPDATE SET status = $3, requested_at = $4 RETURNING ${COLUMNS}`,
    [userId, date, status, new Date()],
  );

export const markSummaryFailed = (space, { userId, date }) =>
  space.run(
    `UPDATE daily_summaries SET status = 'failed' WHERE user_id = $1 AND date = $2 AND status = 'pending'`,
    [userId, date],
  );

export const saveSummary = (space, { userId, date }, { lines, mails, cost, builtAt }) =>
  space.run(
    `UPDATE daily_summaries
        SET status = 'ready', bullets = $3, bullet_leads = $4, bullet_sources = $5,
            source_message_ids = $6, arrived_count = $7, regen_count = regen_count + $8, built_at = $9
      WHERE user_id = $1 AND date = $2`,
    [
      userId,
      date,
      lines.map((line) => line.text),
      lines.map((line) => line.lead),
      JSON.stringify(lines.map((line) => line.sourceIds)),
      mails.map((mail) => mail.id),
      mails[0]?.arrivedCount ?? 0,
      cost,
      builtAt,
    ],
  );

export const deleteOldSummaries = (space, days) =>
  space.run('DELETE FROM daily_summaries WHERE date < current_date - $1::integer', [days]);

export const listTimeZones = (space) =>
  space.rows('SELECT DISTINCT time_zone FROM users WHERE NOT disabled');

export const findTimeZone = (space, userId) =>
  space.value('SELECT time_zone FROM users WHERE id = $1', [userId]);

/** Marks as pending the summaries in a zone that nobody has asked for since `morning`, and lists their users. */
export const claimMorningSummaries = (space, { timeZone, date, morning }) =>
  space.rows(
    `INSERT INTO daily_summaries AS s (user_id, date, status, requested_at)
     SELECT u.id, $2, 'pending', $4 FROM users u
      WHERE u.time_zone = $1 AND NOT u.disabled AND u.created_at < $3
        AND NOT EXISTS (SELECT FROM daily_summaries
                         WHERE user_id = u.id AND date = $2 AND requested_at >= $3)
      ORDER BY u.id
     ON CONFLICT (user_id, date) DO UPDATE SET status = 'pending', requested_at = $4
      WHERE s.requested_at < $3
  RETURNING user_id`,
    [timeZone, date, morning, new Date()],
  );

/** The inbox's last 24 hours, Important first, with what the assistant made of each mail. */
export const listMailForSummary = (space, userId, limit) =>
  space.rows(
    `SELECT ${MAIL_HEADING}, m.thread_key, m.priority, m.read, m.ai_status, m.ai_summary AS summary,
            m.expects_reply, m.warnings <> '[]' AS suspicious, ${ANSWERED} AS answered, m.arrived_count,
            (SELECT coalesce(json_agg(json_build_object('text', t.text, 'people', t.people, 'dueDate', t.due_date)
                                      ORDER BY t.created_at), '[]')
               FROM todos t WHERE t.message_id = m.id AND t.done_at IS NULL AND NOT t.dismissed) AS todos
       FROM (SELECT m.*, count(*) OVER () AS arrived_count,
                    array_position(ARRAY['important', 'other', 'canWait'], m.priority) AS rank
               FROM messages m WHERE ${IN_INBOX} AND m.received_at > now() - interval '24 hours'
              ORDER BY rank, m.received_at DESC LIMIT $2) m
      ORDER BY m.rank, m.received_at DESC`,
    [userId, limit],
  );

/** Those of the mails that still exist. */
export const listMailHeadings = (space, userId, ids) =>
  space.rows(
    prepared(`SELECT ${MAIL_HEADING} FROM messages m WHERE m.user_id = $1 AND m.id = ANY($2)
      ORDER BY m.received_at DESC`),
    [userId, ids],
  );

export const countMailSince = (space, { userId, builtAt, sourceMessageIds }) =>
  space.value(
    prepared(
      `SELECT count(*) FROM messages m WHERE ${IN_INBOX} AND m.received_at > $2 AND m.id <> ALL($3)`,
    ),
    [userId, builtAt, sourceMessageIds],
  );
