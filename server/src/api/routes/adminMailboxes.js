import { byId, listOf } from '@turna/common/schemas/fields';
import { mailboxChange, managedMailbox } from '@turna/common/schemas/mailboxes';
import { changeMailbox, readMailboxes } from '../../services/admin/mailboxes.js';

export const adminMailboxRoutes = [
  {
    method: 'get',
    path: '/admin/mailboxes',
    summary: "Every mailbox's use, quota and aliases",
    gives: listOf(managedMailbox),
    handle: (context, { actor }) => readMailboxes(context, actor),
  },
  {
    method: 'patch',
    path: '/admin/mailboxes/:id',
    summary: "Set a mailbox's quota",
    params: byId,
    body: mailboxChange,
    gives: managedMailbox,
    handle: (context, { actor, params, body }) => changeMailbox(context, actor, params.id, body),
  },
];
