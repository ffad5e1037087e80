import { randomUUID } from 'node:crypto';
import { isSameTask } from '../../assistant/sameTask.js';
import { idTaken, notFound } from '../../core/errors.js';
import {
  findTodo,
  insertFoundTodos,
  insertOwnTodo,
  listThreadTodos,
  moveTodo,
  updateTodo,
} from '../../repositories/today/todos.js';
import { requireReadableMessage } from '../chat/access.js';
import { hint } from '../hints.js';

/** What to do with a to-do that the thread already has: 'skip', 'move' its date, or 'add' it anew. */
function treatRepeat(known, { dueDate }, mail) {
  if (!dueDate || mail.receivedAt <= known.askedAt) return 'skip';
  if (!known.closed) return known.edited ? 'skip' : 'move';
  // Next week's report is not last week's.
  return known.dueDate && dueDate > known.dueDate ? 'add' : 'skip';
}

/** Adds the to-dos found in a mail, except those that its thread already has. The caller holds the mailbox's lock. */
export async function addFoundTodos(space, mail, found) {
  const unmatched = new Set(await listThreadTodos(space, mail));
  const added = new Map();
  for (const todo of found) {
    const known = [...unmatched].find(({ askedText }) => isSameTask(askedText, todo.text));
    unmatched.delete(known);
    const treatment = known ? treatRepeat(known, todo, mail) : 'add';
    if (treatment === 'move') await moveTodo(space, known.id, mail, todo);
    if (treatment === 'add' && !added.has(todo.text)) added.set(todo.text, todo);
  }
  if (added.size > 0) await insertFoundTodos(space, mail, [...added.values()]);
}

export const createTodo = ({ db }, { orgId, userId }, { id = randomUUID(), ...fields }) =>
  db.inSpace(orgId, async (space) => {
    if (fields.chatMessageId) await requireReadableMessage(space, userId, fields.chatMessageId);
    await insertOwnTodo(space, userId, { id, ...fields });
    const todo = await findTodo(space, userId, id);
    if (!todo) throw idTaken();
    hint(space, 'today', [userId]);
    return todo;
  });

export const changeTodo = ({ db }, { orgId, userId }, todoId, changes) =>
  db.inSpace(orgId, async (space) => {
    const todo = await updateTodo(space, userId, todoId, changes);
    if (!todo) throw notFound('Yapılacak iş bulunamadı');
    hint(space, 'today', [userId]);
    return todo;
  });
