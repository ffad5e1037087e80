export const insertFolders = (space, userId, namesByKind) =>
  space.run(
    'INSERT INTO folders (user_id, kind, name) SELECT $1, key, value FROM jsonb_each_text($2)',
    [userId, namesByKind],
  );

export const listFoldersWithCounts = (space, userId) =>
  space.rows(
    `SELECT f.id, f.user_id, f.name, f.kind, unread.*
       FROM folders f, LATERAL (
              SELECT count(*) AS unread_count,
                     json_build_object(
                       'important', count(*) FILTER (WHERE priority = 'important'),
                       'other', count(*) FILTER (WHERE priority = 'other'),
                       'canWait', count(*) FILTER (WHERE priority = 'canWait')) AS unread_by_priority
                FROM messages WHERE folder_id = f.id AND NOT read) unread
      WHERE f.user_id = $1`,
    [userId],
  );

export const findFolder = (space, userId, folderId) =>
  space.row('SELECT id, kind FROM folders WHERE user_id = $1 AND id = $2', [userId, folderId]);
