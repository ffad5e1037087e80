import { prepared } from '../../core/queries.js';

// Not those of a suspicious mail: the name on a to-do must not lead to whoever borrowed it.
const SOURCE_ADDRESSES = `
  SELECT m.from_name AS name, m.from_email AS email
    FROM messages m WHERE m.id = message_id AND m.warnings = '[]'
  UNION SELECT a.name, a.email
    FROM messages m, jsonb_to_recordset(m.to_list || m.cc_list) AS a (name text, email text)
   WHERE m.id = message_id AND m.warnings = '[]'
  UNION SELECT u.display_name, u.email
    FROM chat_messages c JOIN users u ON u.id = c.author_id WHERE c.id = chat_message_id`;

const COLUMNS = `
  id, user_id, message_id, text, people, due_date, done_at IS NOT NULL AS done,
  (SELECT json_build_object('id', c.id, 'channelId', c.channel_id, 'parentId', c.parent_id)
     FROM chat_messages c WHERE c.id = chat_message_id) AS chat_message,
  (SELECT coalesce(json_agg(identified), '[]') FROM (
     SELECT person AS name, min(a.email) AS email FROM unnest(people) person, (${SOURCE_ADDRESSES}) a
      WHERE strpos(concat(' ', a.name, ' ', a.email, ' '), ' ' || person || ' ') > 0
      GROUP BY person HAVING count(DISTINCT a.email) = 1) identified) AS addresses`;

export const insertFoundTodos = (space, mail, todos) =>
  space.run(
    `INSERT INTO todos (user_id, message_id, thread_key, asked_at, asked_text, text, people, due_date)
     SELECT $1, $2, $3, $4, text, text, people, "dueDate"
       FROM jsonb_to_recordset($5) AS given (text text, people text[], "dueDate" date)`,
    [mail.userId, mail.id, mail.threadKey, mail.receivedAt, JSON.stringify(todos)],
  );

/** Done and dismissed ones too: they must not come back either. */
export const listThreadTodos = (space, { userId, threadKey }) =>
  space.rows(
    `SELECT id, message_id, asked_at, asked_text, due_date, edited,
            done_at IS NOT NULL OR dismissed AS closed
       FROM todos WHERE user_id = $1 AND thread_key = $2 ORDER BY created_at DESC`,
    [userId, threadKey],
  );

/** Points a to-do at the later mail that gave it a new date. */
export const moveTodo = (space, todoId, mail, { text, dueDate }) =>
  space.run(
    `UPDATE todos SET message_id = $2, asked_at = $3, asked_text = $4, text = $4, due_date = $5
      WHERE id = $1`,
    [todoId, mail.id, mail.receivedAt, text, dueDate],
  );

export const deleteUntouchedTodos = (space, messageId) =>
  space.run(
    'DELETE FROM todos WHERE message_id = $1 AND done_at IS NULL AND NOT edited AND NOT dismissed',
    [messageId],
  );

export const insertOwnTodo = (space, userId, { id, text, people, dueDate, chatMessageId }) =>
  space.run(
    `INSERT INTO todos (id, user_id, text, people, due_date, chat_message_id)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [id, userId, text, people, dueDate, chatMessageId],
  );

export const findTodo = (space, userId, todoId) =>
  space.row(`SELECT ${COLUMNS} FROM todos WHERE user_id = $1 AND id = $2`, [userId, todoId]);

/** The newest `limit`, open ones before done ones, listed by due date. Done ones stay for `doneDays` days. */
export const listTodos = (space, userId, { doneDays, limit }) =>
  space.rows(
    prepared(`SELECT ${COLUMNS}
       FROM (SELECT * FROM todos
              WHERE user_id = $1 AND NOT dismissed
                AND (done_at IS NULL OR done_at > now() - make_interval(days => $2))
              ORDER BY done_at IS NOT NULL, asked_at IS NOT NULL, created_at DESC LIMIT $3) listed
      WHERE (SELECT folder_id FROM messages m WHERE m.id = listed.message_id)
            IS DISTINCT FROM (SELECT id FROM folders WHERE user_id = $1 AND kind = 'junk')
      ORDER BY due_date NULLS LAST, created_at`),
    [userId, doneDays, limit],
  );

export const updateTodo = (space, userId, todoId, { done, dismissed, text, people, dueDate }) =>
  space.row(
    `UPDATE todos
        SET done_at = CASE WHEN $3::boolean IS NULL THEN done_at WHEN $3 THEN coalesce(done_at, now()) END,
            dismissed = coalesce($4, dismissed),
            text = coalesce($5, text),
            people = coalesce($6, people),
            due_date = CASE WHEN $7 THEN $8::date ELSE due_date END,
            edited = edited OR $5 IS NOT NULL OR $7
      WHERE user_id = $1 AND id = $2 RETURNING ${COLUMNS}`,
    [userId, todoId, done, dismissed, text, people, dueDate !== undefined, dueDate],
  );
