/** Takes the events out of every calendar, and gives the entries that they had. */
export const deleteEntries = (space, eventIds) =>
  space.rows('DELETE FROM calendar_entries WHERE event_id = ANY($1) RETURNING *', [eventIds]);

export const insertEntries = (space, entries) =>
  space.run(
    `INSERT INTO calendar_entries (event_id, user_id, first_at, last_at, reminder_minutes, remind_at)
     SELECT * FROM jsonb_to_recordset($1) AS given ("eventId" uuid, "userId" uuid,
       "firstAt" timestamptz, "lastAt" timestamptz, "reminderMinutes" integer, "remindAt" timestamptz)`,
    [JSON.stringify(entries)],
  );

export const updateReminder = (space, userId, eventId, { reminderMinutes, remindAt }) =>
  space.run(
    `UPDATE calendar_entries SET reminder_minutes = $3, remind_at = $4
      WHERE user_id = $1 AND event_id = $2`,
    [userId, eventId, reminderMinutes, remindAt],
  );
