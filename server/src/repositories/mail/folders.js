import { prepared } from '../../core/queries.js';

const FOLDER = `
  id, user_id, name, kind, total_count,
  unread_important + unread_other + unread_can_wait AS unread_count,
  json_build_object(
    'important', unread_important, 'other', unread_other, 'canWait', unread_can_wait) AS unread_by_priority`;

export const insertFolders = (space, userId, namesByKind) =>
  space.run(
    'INSERT INTO folders (user_id, kind, name) SELECT $1, key, value FROM jsonb_each_text($2)',
    [userId, namesByKind],
  );

export const listFoldersWithCounts = (space, userId) =>
  space.rows(prepared(`SELECT ${FOLDER} FROM folders WHERE user_id = $1`), [userId]);

export const findFolder = (space, userId, folderId) =>
  space.row(`SELECT ${FOLDER} FROM folders WHERE user_id = $1 AND id = $2`, [userId, folderId]);

/** Resolves to nothing when the id is taken. */
export const insertCustomFolder = (space, userId, { id, name }) =>
  space.row(
    `INSERT INTO folders (id, user_id, name, kind) VALUES ($2, $1, $3, 'custom')
     ON CONFLICT DO NOTHING RETURNING ${FOLDER}`,
    [userId, id, name],
  );

export const updateFolderName = (space, folderId, name) =>
  space.row(`UPDATE folders SET name = $2 WHERE id = $1 RETURNING ${FOLDER}`, [folderId, name]);

export async function deleteFolderInto(space, folderId, { heirId, changeNo }) {
  await space.run('UPDATE messages SET folder_id = $2, change_no = $3 WHERE folder_id = $1', [
    folderId,
    heirId,
    changeNo,
  ]);
  await space.run('DELETE FROM folders WHERE id = $1', [folderId]);
}
