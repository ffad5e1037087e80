export const findAddress = (space, email) =>
  space.row('SELECT kind, owner_id, name FROM held_addresses WHERE email = $1 LIMIT 1', [email]);

export const listAddresses = (space) =>
  space.rows('SELECT DISTINCT email, kind FROM held_addresses');

export const listAddressesOf = (space, userId) =>
  space.rows(
    'SELECT name, email, kind FROM held_addresses WHERE user_id = $1 ORDER BY kind, email',
    [userId],
  );

export async function replaceAliases(space, userId, emails) {
  await space.run('DELETE FROM aliases WHERE user_id = $1', [userId]);
  await space.run('INSERT INTO aliases (user_id, email) SELECT $1, unnest($2::text[])', [
    userId,
    emails,
  ]);
}

const GROUP_ADDRESS = `
  SELECT id, email, name,
         ARRAY(SELECT user_id FROM group_address_members WHERE address_id = g.id) AS member_ids
    FROM group_addresses g`;

export const listGroupAddresses = (space) => space.rows(`${GROUP_ADDRESS} ORDER BY email`);

export const findGroupAddress = (space, id) => space.row(`${GROUP_ADDRESS} WHERE id = $1`, [id]);

/** Resolves to how many of the members exist. */
export async function insertGroupAddress(space, { id, email, name, memberIds }) {
  await space.run('INSERT INTO group_addresses (id, email, name) VALUES ($1, $2, $3)', [
    id,
    email,
    name,
  ]);
  return space.run(
    'INSERT INTO group_address_members (address_id, user_id) SELECT $1, id FROM users WHERE id = ANY ($2)',
    [id, memberIds],
  );
}

export const deleteGroupAddress = (space, id) =>
  space.run('DELETE FROM group_addresses WHERE id = $1', [id]);
