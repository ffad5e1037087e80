export const listGroups = (space) =>
  space.rows(
    `SELECT id, $1::uuid AS org_id, name,
            ARRAY(SELECT user_id FROM colleague_groups WHERE group_id = g.id) AS colleague_ids
       FROM contact_groups g ORDER BY name`,
    [space.organisation.id],
  );

export const findGroupNamed = (space, foldedName) =>
  space.row('SELECT id FROM contact_groups WHERE folded_name = $1', [foldedName]);

export const upsertGroup = (space, { id, name, foldedName }) =>
  space.run(
    `INSERT INTO contact_groups (id, name, folded_name) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET name = $2, folded_name = $3`,
    [id, name, foldedName],
  );

export async function replaceGroupColleagues(space, groupId, userIds) {
  await space.run('DELETE FROM colleague_groups WHERE group_id = $1', [groupId]);
  await space.run(
    'INSERT INTO colleague_groups (group_id, user_id) SELECT $1, id FROM users WHERE id = ANY ($2)',
    [groupId, userIds],
  );
}

export async function replaceGroupsOfColleague(space, userId, groupIds) {
  await space.run('DELETE FROM colleague_groups WHERE user_id = $1', [userId]);
  await space.run(
    'INSERT INTO colleague_groups (user_id, group_id) SELECT $1, id FROM contact_groups WHERE id = ANY ($2)',
    [userId, groupIds],
  );
}

export const deleteGroup = (space, id) =>
  space.row('DELETE FROM contact_groups WHERE id = $1 RETURNING name', [id]);
