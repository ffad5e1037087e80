import { eventKey } from '@turna/common/search/events';

const FIELDS = `id ownerId uid organiser firstSender sequence stamp askedIn cancelled title location
  notes conferenceUrl busy allDay start end timeZone repeat exceptions onlyExceptions attendees
  searchKey`.split(/\s+/);

const columnOf = (field) => field.replace(/[A-Z]/g, '_$&').toLowerCase();
const rowOf = (series) => ({
  ...Object.fromEntries(FIELDS.map((field) => [columnOf(field), series[field]])),
  search_key: eventKey(series),
});
const OVERWRITE = FIELDS.map(columnOf).map((column) => `"${column}" = excluded."${column}"`);

const IN_CALENDARS = `
  SELECT e.*, c.user_id, c.reminder_minutes, c.remind_at
    FROM calendar_entries c JOIN events e ON e.id = c.event_id`;

/** Inserts or overwrites. Resolves to how many were written, which leaves out ids of another owner's. */
export const upsertEvents = (space, list) =>
  space.run(
    `INSERT INTO events SELECT * FROM jsonb_populate_recordset(NULL::events, $1)
     ON CONFLICT (id) DO UPDATE SET ${OVERWRITE} WHERE events.owner_id = excluded.owner_id`,
    [JSON.stringify(list.map(rowOf))],
  );

/** Makes whatever adds events to one user's calendar take turns. */
export const lockCalendar = (space, userId) =>
  space.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `${space.organisation.id}:calendar:${userId}`,
  ]);

export const lockEvent = (space, eventId) =>
  space.row('SELECT * FROM events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);

/** The user's own event with this UID, and any that was organised in Turna. */
export const lockEventsByUid = (space, userId, uid) =>
  space.rows(
    `SELECT * FROM events WHERE uid = $2 AND (owner_id = $1 OR organiser ->> 'userId' IS NOT NULL)
      ORDER BY id FOR NO KEY UPDATE`,
    [userId, uid],
  );

export const findEventOf = (space, userId, eventId) =>
  space.row(`${IN_CALENDARS} WHERE c.user_id = $1 AND c.event_id = $2`, [userId, eventId]);

/** One row for each of the users and each of their events that may have an occurrence in the range. */
export const listEventsOf = (space, userIds, { from, to }) =>
  space.rows(`${IN_CALENDARS} WHERE c.user_id = ANY($1) AND c.last_at >= $2 AND c.first_at < $3`, [
    userIds,
    new Date(from),
    new Date(to),
  ]);

/** Those that are not over and that the user has not answered, the soonest first. */
export const listUnansweredEvents = (space, userId, limit) =>
  space.rows(
    `${IN_CALENDARS} WHERE c.user_id = $1 AND c.last_at >= now() AND e.attendees @> $2
      ORDER BY c.first_at LIMIT $3`,
    [userId, JSON.stringify([{ userId, response: 'needsAction' }]), limit],
  );

export const listWholeCalendar = (space, userId) =>
  space.rows(`${IN_CALENDARS} WHERE c.user_id = $1 ORDER BY c.first_at, e.id`, [userId]);

/** Those that hold a piece of every term, the coming and the latest first. Pieces are letters, digits and spaces. */
export const listMatchingEvents = (space, userId, terms, { since = '-infinity', limit }) =>
  space.rows(
    `${IN_CALENDARS} WHERE c.user_id = $1 AND c.last_at >= $2
        ${terms.map((_, index) => `AND e.search_key ~ $${index + 4}`).join(' ')}
      ORDER BY least(c.last_at, now()) DESC, c.first_at LIMIT $3`,
    [userId, since, limit, ...terms.map((pieces) => pieces.join('|'))],
  );

export const listUidsInCalendar = async (space, userId, uids) =>
  (
    await space.rows(
      `SELECT uid FROM (${IN_CALENDARS}) listed WHERE user_id = $1 AND uid = ANY($2)`,
      [userId, uids],
    )
  ).map(({ uid }) => uid);

export const deleteCancelledEvents = (space, ownerId, uids) =>
  space.run('DELETE FROM events WHERE owner_id = $1 AND uid = ANY($2) AND cancelled', [
    ownerId,
    uids,
  ]);

/** Removes these users' outside copies of an event that its organiser has brought to Turna. */
export const deleteOutsideCopies = (space, { uid, organiser }, userIds) =>
  space.run(
    `DELETE FROM events WHERE uid = $1 AND owner_id = ANY($3)
        AND organiser ->> 'email' = $2 AND organiser ->> 'userId' IS NULL`,
    [uid, organiser.email, userIds],
  );

export const lockDueReminders = (space, now) =>
  space.rows(
    `${IN_CALENDARS} WHERE c.remind_at <= $1 ORDER BY c.user_id FOR UPDATE OF c SKIP LOCKED`,
    [new Date(now)],
  );
