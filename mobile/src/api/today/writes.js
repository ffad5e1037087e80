import { mailKeys } from '../mail/keys';
import { sameLane } from '../outbox/order';
import { todayEffects } from './effects';
import { todayKey } from './queries';

const settling =
  (kind) =>
  ({ queryClient }, _answer, payload) =>
    queryClient.setQueryData(todayKey, (today) => today && todayEffects[kind](today, payload));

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
