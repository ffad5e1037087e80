import { mailKeys } from '../mail/keys';
import { sameLane } from '../outbox/order';

export const todayKey = ['today'];

export const todayQuery = ({ http }) => ({ queryKey: todayKey, queryFn: () => http.get('/today') });

const NO_DATE = '9999';
const byDueDate = (left, right) =>
  (left.dueDate ?? NO_DATE).localeCompare(right.dueDate ?? NO_DATE);
const newestFirst = (left, right) => right.receivedAt.localeCompare(left.receivedAt);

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
export const effectOf = {
  addTodo: withTodo,
  editTodo: withTodo,
  markTodo: withTodo,
  dismissFromToday: withDismissal,
  verifyMessage: (today, { id }) => ({ ...today, alerts: without(today.alerts, id) }),
};

const settling =
  (kind) =>
  ({ queryClient }, _answer, payload) =>
    queryClient.setQueryData(todayKey, (today) => today && effectOf[kind](today, payload));

const todoWrite = (kind) => ({
  topic: 'today',
  lane: ({ todo }) => `todo ${todo.id}`,
  waitsFor: sameLane,
  send: ({ http }, { todo, changes }) => http.patch(`/todos/${todo.id}`, changes),
  settle: settling(kind),
});

export const todayWrites = {
  addTodo: {
    ...todoWrite('addTodo'),
    authored: true,
    send: ({ http }, { todo }) =>
      http.post('/todos', { ...todo, chatMessageId: todo.chatMessage?.id }),
  },
  editTodo: { ...todoWrite('editTodo'), authored: true },
  markTodo: todoWrite('markTodo'),
  dismissFromToday: {
    topic: 'today',
    lane: ({ mail }) => `message ${mail.id}`,
    send: ({ http }, { mail, dismissed }) =>
      http.patch(`/today/messages/${mail.id}`, { dismissed }),
    settle: settling('dismissFromToday'),
  },
  verifyMessage: {
    topic: 'today',
    lane: ({ id }) => `message ${id}`,
    send: ({ http }, { id }) => http.post(`/messages/${id}/verify`),
    settle(session, saved) {
      session.queryClient.setQueryData(mailKeys.row(saved.id), saved);
      settling('verifyMessage')(session, saved, saved);
    },
  },
};

/** Answering, archiving or reprioritising a mail changes Bugün too. */
export function followMailForToday({ socket, refresh }) {
  socket.on('mail:changed', () => refresh('today'));
}
