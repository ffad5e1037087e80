import { dayOf } from '@turna/common/days';
import { assistantLimits } from '@turna/common/limits';
import { notFound } from '../../core/errors.js';
import { listTodos, updateTodo } from '../../repositories/today/todos.js';
import { hint } from '../hints.js';
import { currentSummary, regenerateSummary } from './dailySummary.js';

const todayOf = ({ orgId, userId, timeZone }) => ({
  orgId,
  userId,
  date: dayOf(Date.now(), timeZone),
});

export const readToday = ({ db }, actor) =>
  db.inSpace(actor.orgId, async (space) => ({
    summary: await currentSummary(space, todayOf(actor)),
    todos: await listTodos(space, actor.userId, assistantLimits.doneTodoDays),
    events: [],
  }));

export async function regenerateToday(context, actor) {
  await regenerateSummary(context, todayOf(actor));
  return readToday(context, actor);
}

export const changeTodo = ({ db }, actor, todoId, changes) =>
  db.inSpace(actor.orgId, async (space) => {
    const todo = await updateTodo(space, actor.userId, todoId, changes);
    if (!todo) throw notFound('Yapılacak iş bulunamadı');
    hint(space, 'today', [actor.userId]);
    return todo;
  });
