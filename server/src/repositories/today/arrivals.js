import { prepared } from '../../core/queries.js';

const INSERT_ARRIVAL = prepared(`
  INSERT INTO arrivals AS a (message_id, user_id, text_length)
  SELECT id, user_id, $2 FROM messages WHERE id = $1
  RETURNING (SELECT coalesce(min(arrived_at) < now() - interval '1 minute', true)
               FROM arrivals WHERE user_id = a.user_id)`);

/**
 * Resolves to whether the mailbox needs a job for it: when no other mail waits, or one has waited
 * too long. The caller holds the mailbox's lock.
 */
export const insertArrival = (space, { id, bodyText }) =>
  space.value(INSERT_ARRIVAL, [id, bodyText.length]);

/** Ids, oldest first, stopping after the one with which the texts pass `textLength`. */
export const listArrivals = (space, userId, { mails, textLength }) =>
  space.values(
    prepared(`SELECT message_id FROM (
                SELECT message_id, sum(text_length) OVER (ORDER BY arrived_at ROWS UNBOUNDED PRECEDING)
                                   - text_length AS length_before
                  FROM arrivals WHERE user_id = $1 ORDER BY arrived_at LIMIT $2) oldest
               WHERE length_before < $3`),
    [userId, mails, textLength],
  );

export const awaitsScreening = (space, messageId) =>
  space.value('SELECT EXISTS (SELECT FROM arrivals WHERE message_id = $1)', [messageId]);

/** Resolves to the ids that still waited. */
export const deleteArrivals = (space, messageIds) =>
  space.values('DELETE FROM arrivals WHERE message_id = ANY($1) RETURNING message_id', [
    messageIds,
  ]);
