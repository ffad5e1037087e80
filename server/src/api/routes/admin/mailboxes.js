import { byId, listOf } from '@turna/common/schemas/fields';
import {
  groupAddress,
  groupAddressDetails,
  mailboxChange,
  managedMailbox,
} from '@turna/common/schemas/mailboxes';
import {
  readGroupAddresses,
  removeGroupAddress,
  saveGroupAddress,
} from '../../../services/admin/groupAddresses.js';
import { changeMailbox, readMailboxes } from '../../../services/admin/mailboxes.js';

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
    summary: "Set a mailbox's quota and aliases, and where a leaver's mail goes",
    params: byId,
    body: mailboxChange,
    gives: managedMailbox,
    refuses: { 409: 'An alias is taken' },
    handle: (context, { actor, params, body }) => changeMailbox(context, actor, params.id, body),
  },
  {
    method: 'get',
    path: '/admin/group-addresses',
    summary: 'The addresses that reach several people',
    gives: listOf(groupAddress),
    handle: (context, { actor }) => readGroupAddresses(context, actor),
  },
  {
    method: 'post',
    path: '/admin/group-addresses',
    summary: 'Add a group address',
    body: groupAddressDetails,
    gives: groupAddress,
    status: 201,
    refuses: { 409: 'The address is taken' },
    handle: (context, { actor, body }) => saveGroupAddress(context, actor, body),
  },
  {
    method: 'put',
    path: '/admin/group-addresses/:id',
    summary: 'Change a group address',
    params: byId,
    body: groupAddressDetails,
    gives: groupAddress,
    refuses: { 409: 'The address is taken' },
    handle: (context, { actor, params, body }) => saveGroupAddress(context, actor, body, params.id),
  },
  {
    method: 'delete',
    path: '/admin/group-addresses/:id',
    summary: 'Delete a group address',
    params: byId,
    handle: (context, { actor, params }) => removeGroupAddress(context, actor, params.id),
  },
];
