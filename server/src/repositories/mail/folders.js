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
  space.rows(`SELECT ${FOLDER} FROM folders WHERE user_id = $1`, [userId]);

export const findFolder = (space, userId, folderId) =>
  space.row('SELECT id, kind FROM folders WHERE user_id = $1 AND id = $2', [userId, folderId]);
