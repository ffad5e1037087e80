import { compareCodes } from '@turna/common/text';

const NO_DATE = '9999';
const byDueDate = (left, right) => compareCodes(left.dueDate ?? NO_DATE, right.dueDate ?? NO_DATE);
const newestFirst = (left, right) => compareCodes(right.receivedAt, left.receivedAt);

const without = (items, id) => items.filter((item) => item.id !== id);
const including = (items, item) =>
  items.some(({ id }) => id === item.id) ? items : [...items, item];

// Payloads carry the whole row, so that "Geri al" can put it back while offline.
function withTodo(today, { todo, changes }) {
  const todos = including(today.todos, todo)
    .map((listed) => (listed.id === todo.id ? { ...listed, ...changes } : listed))
    .filter((listed) => !listed.dismissed);
  return { ...today, todos: todos.sort(byDueDate) };
}

const withDismissal = (today, { list, mail, dismissed }) => ({
  ...today,
  [list]: [...without(today[list], mail.id), ...(dismissed ? [] : [mail])].sort(newestFirst),
});

/** What each kind of write does to Bugün, both while it waits and once it is sent. */
export const todayEffects = {
  addTodo: withTodo,
  editTodo: withTodo,
  markTodo: withTodo,
  dismissFromToday: withDismissal,
  verifyMessage: (today, { id }) => ({ ...today, alerts: without(today.alerts, id) }),
};
