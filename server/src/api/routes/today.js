import { replyDrafts } from '@turna/common/schemas/assistant';
import { byId } from '@turna/common/schemas/fields';
import { messageRow } from '@turna/common/schemas/mail';
import { dismissal, newTodo, today, todo, todoChange } from '@turna/common/schemas/today';
import { dismissFromToday } from '../../services/today/followUps.js';
import { verifyMessage } from '../../services/today/fraud.js';
import { suggestReplies } from '../../services/today/replyDrafts.js';
import { readToday, regenerateToday } from '../../services/today/today.js';
import { changeTodo, createTodo } from '../../services/today/todos.js';

export const todayRoutes = [
  {
    method: 'get',
    path: '/today',
    summary: "The day's summary, to-dos and events",
    gives: today,
    handle: (context, { actor }) => readToday(context, actor),
  },
  {
    method: 'post',
    path: '/today/regenerate',
    summary: "Rebuild the day's summary, at most three times a day",
    gives: today,
    refuses: { 429: '`regenerationLimit`' },
    handle: (context, { actor }) => regenerateToday(context, actor),
  },
  {
    method: 'patch',
    path: '/today/messages/:id',
    summary: "Take a mail's warning or reminder off Today, or put it back",
    params: byId,
    body: dismissal,
    handle: (context, { actor, params, body }) => dismissFromToday(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/todos',
    summary: 'Add a to-do by hand',
    body: newTodo,
    gives: todo,
    status: 201,
    refuses: { 404: 'No such chat message', 409: 'The id is taken' },
    handle: (context, { actor, body }) => createTodo(context, actor, body),
  },
  {
    method: 'patch',
    path: '/todos/:id',
    summary: 'Tick, edit or dismiss a to-do',
    params: byId,
    body: todoChange,
    gives: todo,
    handle: (context, { actor, params, body }) => changeTodo(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/messages/:id/reply-drafts',
    summary: 'Up to three drafts of a reply: short, detailed and declining',
    params: byId,
    gives: replyDrafts,
    refuses: { 409: 'It is not a received mail', 503: '`assistantFailed`' },
    handle: (context, { actor, params }) => suggestReplies(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/messages/:id/verify',
    summary: 'Vouch for a mail that carries fraud warnings',
    params: byId,
    gives: messageRow,
    handle: (context, { actor, params }) => verifyMessage(context, actor, params.id),
  },
];
