const IMPORT = `id, user_id, kind, state, source, total, passed, imported, already_there, skipped,
                skipped_mails, failure, created_at`;
const UNDER_WAY = `state IN ('uploading', 'running')`;

/** Resolves to nothing while another IMAP import fills the same mailbox. */
export const insertImport = (space, { userId, kind, state, source, sealedPassword, total }) =>
  space.row(
    `INSERT INTO imports (user_id, kind, state, source, sealed_password, total)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING ${IMPORT}`,
    [userId, kind, state, source, sealedPassword, total],
  );

export const lockImport = (space, id) =>
  space.row(`SELECT ${IMPORT} FROM imports WHERE id = $1 FOR NO KEY UPDATE`, [id]);

export const listImportsOf = (space, userId, limit) =>
  space.rows(`SELECT ${IMPORT} FROM imports WHERE user_id = $1 ORDER BY created_at DESC LIMIT $2`, [
    userId,
    limit,
  ]);

/** For each mailbox, an import that is under way or else its newest. */
export const listLatestImports = (space) =>
  space.rows(
    `SELECT DISTINCT ON (user_id) ${IMPORT} FROM imports
      ORDER BY user_id, ${UNDER_WAY} DESC, created_at DESC`,
  );

export const listStaleUploads = (space, hours) =>
  space.values(
    `SELECT id FROM imports
      WHERE state = 'uploading' AND created_at < now() - make_interval(hours => $1)`,
    [hours],
  );

export const addUploadedBytes = (space, id, bytes) =>
  space.value('UPDATE imports SET passed = passed + $2 WHERE id = $1 RETURNING passed', [
    id,
    bytes,
  ]);

export const markImportRunning = (space, id) =>
  space.run(`UPDATE imports SET state = 'running', passed = 0 WHERE id = $1`, [id]);

export const beginTurn = (space, id) =>
  space.row(
    `UPDATE imports SET turn = turn + 1, fruitless_turns = fruitless_turns + 1
      WHERE id = $1 AND state = 'running'
      RETURNING ${IMPORT}, sealed_password, turn, fruitless_turns, folder_path`,
    [id],
  );

/** Locks the import. Resolves to 0 once it has ended or another worker has taken it on. */
export const lockTurn = (space, { id, turn }) =>
  space.run(
    `SELECT FROM imports WHERE id = $1 AND turn = $2 AND state = 'running' FOR NO KEY UPDATE`,
    [id, turn],
  );

export const setImportTotal = (space, id, total) =>
  space.run('UPDATE imports SET total = $2 WHERE id = $1', [id, total]);

export const setImportFailure = (space, id, failure) =>
  space.run('UPDATE imports SET failure = $2 WHERE id = $1', [id, failure]);

/** Counts one mail, whose `outcome` is 'imported', 'alreadyThere' or 'skipped'. */
export const advanceImport = (space, id, { outcome, passed, folderPath }) =>
  space.run(
    `UPDATE imports
        SET imported = imported + ($2 = 'imported')::int,
            already_there = already_there + ($2 = 'alreadyThere')::int,
            skipped = skipped + ($2 = 'skipped')::int,
            passed = $3, total = greatest(total, $3), folder_path = $4,
            fruitless_turns = 0, failure = NULL
      WHERE id = $1`,
    [id, outcome, passed, folderPath],
  );

export const noteSkippedMail = (space, id, mail, mostListed) =>
  space.run(
    `UPDATE imports SET skipped_mails = skipped_mails || $2::jsonb
      WHERE id = $1 AND jsonb_array_length(skipped_mails) < $3`,
    [id, mail, mostListed],
  );

export const markImportEnded = (space, id, { state, failure }) =>
  space.run(
    `UPDATE imports SET state = $2, failure = $3, sealed_password = NULL
      WHERE id = $1 AND ${UNDER_WAY}`,
    [id, state, failure],
  );
