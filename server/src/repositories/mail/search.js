export const insertWords = (space, { id, userId, receivedAt }, lexemes) =>
  space.run(
    `INSERT INTO message_words (message_id, user_id, received_at, words)
     VALUES ($1, $2, $3, array_to_tsvector($4))`,
    [id, userId, receivedAt, lexemes],
  );
