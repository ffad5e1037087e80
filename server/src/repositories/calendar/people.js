export const listPeopleByEmail = (space, emails) =>
  space.rows('SELECT email, display_name AS name, id AS user_id FROM users WHERE email = ANY($1)', [
    emails,
  ]);

/** `{ timeZone, userIds }` for each zone that any of the users is in. */
export const listZonesOf = (space, userIds) =>
  space.rows(
    'SELECT time_zone, array_agg(id) AS user_ids FROM users WHERE id = ANY($1) GROUP BY time_zone',
    [userIds],
  );
