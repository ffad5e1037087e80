const COLUMNS = 'id, user_id, message_id, text, people, due_date, done_at IS NOT NULL AS done';

export const insertTodos = (space, { userId, messageId, todos }) =>
  space.run(
    `INSERT INTO todos (user_id, message_id, text, people, due_date)
     SELECT $1, $2, text, people, "dueDate"
       FROM jsonb_to_recordset($3) AS given (text text, people text[], "dueDate" date)
     ON CONFLICT (message_id, text) DO NOTHING`,
    [userId, messageId, JSON.stringify(todos)],
  );

/** Nearest due date first. Done ones are listed for `doneDays` days. */
export const listTodos = (space, userId, doneDays) =>
  space.rows(
    `SELECT ${COLUMNS} FROM todos
      WHERE user_id = $1 AND (done_at IS NULL OR done_at > now() - make_interval(days => $2))
      ORDER BY due_date NULLS LAST, created_at`,
    [userId, doneDays],
  );

export const updateTodo = (space, userId, todoId, { done }) =>
  space.row(
    `UPDATE todos SET done_at = CASE WHEN $3 THEN coalesce(done_at, now()) END
      WHERE user_id = $1 AND id = $2 RETURNING ${COLUMNS}`,
    [userId, todoId, done],
  );
