import { byId, listOf } from '@turna/common/schemas/fields';
import {
  changesQuery,
  folder,
  mailChanges,
  message,
  messageChange,
  messagePage,
  messageRow,
  messagesQuery,
  priorityChange,
} from '@turna/common/schemas/mail';
import { listFolders } from '../../services/mail/folders.js';
import {
  changeMessage,
  listChanges,
  listMessages,
  readAttachment,
  readMessage,
  readMessageRow,
} from '../../services/mail/messages.js';

export const mailRoutes = [
  {
    method: 'get',
    path: '/folders',
    summary: 'My folders, with unread counts',
    gives: listOf(folder),
    handle: (context, { actor }) => listFolders(context, actor),
  },
  {
    method: 'get',
    path: '/messages',
    summary: "A folder's messages, newest first, without bodies",
    query: messagesQuery,
    gives: messagePage,
    handle: (context, { actor, query }) => listMessages(context, actor, query),
  },
  {
    method: 'get',
    path: '/messages/changes',
    summary: 'What changed in my mailbox after a change number',
    query: changesQuery,
    gives: mailChanges,
    handle: (context, { actor, query }) => listChanges(context, actor, query),
  },
  {
    method: 'get',
    path: '/messages/:id',
    summary: 'One message with its body',
    params: byId,
    gives: message,
    handle: (context, { actor, params }) => readMessage(context, actor, params.id),
  },
  {
    method: 'get',
    path: '/messages/:id/row',
    summary: 'One message without its body',
    params: byId,
    gives: messageRow,
    handle: (context, { actor, params }) => readMessageRow(context, actor, params.id),
  },
  {
    method: 'patch',
    path: '/messages/:id',
    summary: 'Mark a message read or unread, or move it',
    params: byId,
    body: messageChange,
    gives: messageRow,
    handle: (context, { actor, params, body }) => changeMessage(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/messages/:id/priority',
    summary: 'Set a priority that the assistant will not overwrite',
    params: byId,
    body: priorityChange,
    gives: messageRow,
    handle: (context, { actor, params, body }) => changeMessage(context, actor, params.id, body),
  },
  {
    method: 'get',
    path: '/attachments/:id',
    summary: "An attachment's bytes",
    params: byId,
    gives: 'download',
    handle: (context, { actor, params }) => readAttachment(context, actor, params.id),
  },
];
