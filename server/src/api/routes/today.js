import { replyDrafts } from '@turna/common/schemas/assistant';
import { byId } from '@turna/common/schemas/fields';
import { today, todo, todoChange } from '@turna/common/schemas/today';
import { suggestReplies } from '../../services/today/replyDrafts.js';
import { changeTodo, readToday, regenerateToday } from '../../services/today/today.js';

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
    handle: (context, { actor }) => regenerateToday(context, actor),
  },
  {
    method: 'patch',
    path: '/todos/:id',
    summary: 'Tick or untick a to-do',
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
    handle: (context, { actor, params }) => suggestReplies(context, actor, params.id),
  },
];
