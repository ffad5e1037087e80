/** The colleague behind each `address` that is a user's own or an alias. */
export const listPeopleByEmail = (space, emails) =>
  space.rows(
    `SELECT h.email AS address, u.email, h.name, h.user_id
       FROM held_addresses h JOIN users u ON u.id = h.user_id
      WHERE h.email = ANY($1) AND h.kind <> 'group'`,
    [emails],
  );

/** `{ timeZone, userIds }` for each zone that any of the users is in. */
export const listZonesOf = (space, userIds) =>
  space.rows(
    'SELECT time_zone, array_agg(id) AS user_ids FROM users WHERE id = ANY($1) GROUP BY time_zone',
    [userIds],
  );
